import type { ConflictReason } from './wire';

/** Why a change was not applied. */
export class Rejection {
  constructor(
    readonly reason: ConflictReason,
    readonly message: string,
  ) {}
}
