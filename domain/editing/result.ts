import type { ZodType } from 'zod';

import { rowCount, type Plan } from '@/domain/layout';
import {
  isProblemKey,
  MAX_ROWS_PER_PLANOGRAM,
  descriptorOf,
  type Fields,
  type ProblemKey,
  type Product,
  type TableName,
} from '@/domain/rows';

import { changeSet, type Action, type ChangeSet, type RowChange } from './change-set';

/** Why an edit was not made. The code names a text, and `params` fill it in. */
export type Refusal =
  | { code: 'invalid'; params: { field: string; problem: ProblemKey } }
  | {
      code: 'tooDeep' | 'tooWide' | 'outsideSegment' | 'outsideFixture' | 'widthTooSmall' | 'heightTooSmall';
      params: { cm: number };
    }
  | { code: 'inTheWay' | 'noFreePeg'; params: { name: string } }
  | { code: 'tooManyRows'; params: { most: number } }
  | {
      code: 'gone' | 'holdsNothing' | 'pastBoardSide' | 'pegsWouldClash' | 'lastSegment' | 'changedSince';
      params?: undefined;
    };

/** What an edit did besides what was asked. */
export type Notice =
  | { code: 'depthLowered'; params: { count: number } }
  | { code: 'fixtureNarrowed' | 'placedNearby'; params: { cm: number } }
  | { code: 'hungNearby'; params?: undefined };

export interface Accepted {
  ok: true;
  changeSet: ChangeSet;
  notice?: Notice;
  /** Products that the plan may not hold yet. */
  products?: Product[];
}

export interface Refused {
  ok: false;
  refusal: Refusal;
}

export type EditResult = Accepted | Refused;

export function accept(action: Action, changes: RowChange[], notice?: Notice): Accepted {
  return { ok: true, changeSet: changeSet(action, changes), notice };
}

export function refuse(refusal: Refusal): Refused {
  return { ok: false, refusal };
}

export const GONE = refuse({ code: 'gone' });

export const TOO_MANY_ROWS = refuse({ code: 'tooManyRows', params: { most: MAX_ROWS_PER_PLANOGRAM } });

export function refuseIfFull(plan: Plan, moreRows: number): Refused | null {
  return moreRows > 0 && rowCount(plan) + moreRows > MAX_ROWS_PER_PLANOGRAM ? TOO_MANY_ROWS : null;
}

/** Checks the given fields against their table's declaration, and trims and rounds them as it does. */
export function checked<T extends TableName, P extends Partial<Fields<T>>>(
  table: T,
  patch: P,
): { ok: true; patch: P } | Refused {
  const clean: Record<string, unknown> = {};
  for (const [field, schema] of Object.entries<ZodType>(descriptorOf(table).fields.shape)) {
    const given = (patch as Record<string, unknown>)[field];
    if (given === undefined) continue;
    const parsed = schema.safeParse(given);
    if (!parsed.success) {
      const message = parsed.error.issues[0]?.message ?? '';
      return refuse({ code: 'invalid', params: { field, problem: isProblemKey(message) ? message : 'choice' } });
    }
    clean[field] = parsed.data;
  }
  return { ok: true, patch: clean as P };
}
