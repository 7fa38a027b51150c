import type { z } from 'zod';

import type { ErrorReply } from '@/domain/protocol/wire';
import { describeProblems, type User } from '@/domain/rows';

/** A refusal whose message is meant for the caller, over HTTP or on the command line. */
export class RequestRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { upTo?: string; retryAfterSeconds?: number } = {},
  ) {
    super(message);
  }

  get reply(): ErrorReply {
    return { error: this.code, message: this.message, upTo: this.details.upTo };
  }
}

export function requireManager({ role }: Pick<User, 'role'>): void {
  if (role !== 'manager') throw new RequestRefusal(403, 'forbidden', 'Only a manager can do this.');
}

export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new RequestRefusal(400, 'invalid', describeProblems(parsed.error));
  return parsed.data;
}
