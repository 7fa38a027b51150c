import { fieldValue, type FieldValues, type Row, type StampedRow } from '@/domain/rows';

import type { Change, ChangeResult } from './wire';

/** A field this long, such as a published layout, is neither sent back nor checked again while it stays as it is. */
const BULKY_LENGTH = 2_000;

export function isBulky(value: unknown): boolean {
  return typeof value === 'string' ? value.length > BULKY_LENGTH : Array.isArray(value) && value.length > 0;
}

export function hasBulkyField(row: Row): boolean {
  for (const field in row) if (isBulky(fieldValue(row, field))) return true;
  return false;
}

/** What `row` has beyond the version that the device holds with its own payload on top. */
export function beyond(row: StampedRow, before: Row | null, { op, payload }: Change): ChangeResult['set'] {
  const sent = op === 'upsert' ? (payload ?? {}) : {};
  const set: FieldValues = {};
  for (const field in row) {
    const known = field in sent ? sent[field] : fieldValue(before ?? { id: row.id }, field);
    if (fieldValue(row, field) !== known) set[field] = fieldValue(row, field);
  }
  return set as ChangeResult['set'];
}
