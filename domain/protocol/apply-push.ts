import { FIELD_NAMES, mayUseStore, rowKey, type Row, type StampedRow, type TableName } from '@/domain/rows';

import { beyond, hasBulkyField } from './change-result';
import { checkReferences, checkRoom } from './check-references';
import { editTimeOf } from './edit-time';
import { receiptKey, type Ledger } from './ledger';
import type { Push } from './load-ledger';
import { agreementBehind, baseOf, proposeRow, type PushContext } from './propose-row';
import { Rejection } from './rejection';
import { stampInPassing, stampRow } from './stamps';
import { differingTwin, withoutTwins } from './twins';
import type { Change, ChangeResult } from './wire';

/** A change that wrote its row, with the version that it replaced. */
class Written {
  constructor(readonly before: StampedRow | null) {}
}

/** A `ChangeResult` is the first result of a repeated change. */
type Verdict = ChangeResult | Rejection | Written | 'agreed' | 'void';

const WAITS_WITH_GROUP = new Rejection('group', 'Another part of the same action was not applied.');
const OTHER_STORE = new Rejection('forbidden', 'You do not have access to this store.');

function groupsOf(changes: Change[]): Change[][] {
  const groups: Change[][] = [];
  for (const change of changes) {
    const open = groups[groups.length - 1];
    if (change.groupId && open?.[0]?.groupId === change.groupId) open.push(change);
    else groups.push([change]);
  }
  return groups;
}

function checkNoRepeats(group: Change[]): Rejection | null {
  if (group.length === 1) return null;
  const ids = group.flatMap((change) => change.id ?? []);
  if (new Set(ids).size < ids.length) return new Rejection('invalid', 'Each change of a group needs an id of its own.');
  const rows = new Set(group.map((change) => rowKey(change)));
  return rows.size < group.length ? new Rejection('invalid', 'A group changes each row at most once.') : null;
}

function isOffLimits(ledger: Ledger, { actor }: Push, table: TableName, row: Row | null): boolean {
  const storeId = actor.storeIds && row && ledger.enclosingId('stores', table, row);
  return !!storeId && !mayUseStore(actor, storeId);
}

function replay({ ledger }: PushContext, { actor }: Push, change: Change): ChangeResult | Rejection | null {
  const receipt = change.id ? ledger.receipts.get(receiptKey(actor.id, change.id)) : undefined;
  if (!receipt) return null;
  if (receipt.rowKey === rowKey(change)) return receipt.result;
  return new Rejection('invalid', 'This id was already used for a change to another row.');
}

function stamp(context: PushContext, push: Push, change: Change, before: Row | null, row: Row): StampedRow {
  if (change.incidental) return stampInPassing(context, row);
  const { broughtBack } = change;
  const reported = editTimeOf({ editedAt: change.editedAt, sentAt: push.sentAt }, context.clock.now);
  // A device's clock may have been set since the edit, which came after the version that it changed and before its stamp.
  const [earliest, latest] = broughtBack ? ['', broughtBack] : [before?.editedAt ?? '', null];
  const editedAt = latest && reported > latest ? latest : reported < earliest ? earliest : reported;
  return stampRow(context, change.table, row, { userId: push.actor.id, editedAt, broughtBack });
}

function unlessSkipped({ incidental, optional }: Change, rejection: Rejection): Verdict {
  return (incidental ?? optional) && ['stale', 'parent_deleted', 'in_use'].includes(rejection.reason)
    ? 'void'
    : rejection;
}

function attempt(context: PushContext, push: Push, change: Change, groupFailed: boolean): Verdict {
  const { ledger } = context;
  const { table, rowId } = change;
  const before = ledger.get(table, rowId);
  if (isOffLimits(ledger, push, table, before)) return OTHER_STORE;
  const proposed = proposeRow(context, push.actor, change);
  if (proposed instanceof Rejection) return unlessSkipped(change, proposed);
  if (typeof proposed === 'string') return proposed;
  // After a failure, reference checks would only report its echoes, such as the child of a refused parent.
  if (groupFailed) return 'void';
  if (isOffLimits(ledger, push, table, proposed)) return OTHER_STORE;
  const row = withoutTwins(ledger, table, before, proposed);
  const rejection = checkReferences(ledger, table, before, row);
  if (rejection) return unlessSkipped(change, rejection);
  ledger.write({ table, row: stamp(context, push, change, before, row) });
  return new Written(before);
}

function isRepeat(verdict: Verdict): verdict is ChangeResult {
  return typeof verdict === 'object' && 'status' in verdict;
}

function resultOf(
  { ledger }: PushContext,
  push: Push,
  change: Change,
  verdict: Verdict,
  failed: boolean,
): ChangeResult {
  const { id = null, table, rowId } = change;
  const held = ledger.get(table, rowId);
  const row = isOffLimits(ledger, push, table, held) ? null : held;
  // Thousands of results could each repeat one large row. The next pull brings it once.
  const echo = row && hasBulkyField(row) ? {} : { row };
  if (failed) {
    const { reason, message } = verdict instanceof Rejection ? verdict : WAITS_WITH_GROUP;
    return { id, status: 'conflict', ...echo, reason, message };
  }
  const result: ChangeResult = { id, status: 'ok' };
  const agreed = agreementBehind(ledger, push.actor, change);
  if (agreed) result.agreed = agreed;
  if (row && verdict === 'agreed')
    result.agreed = {
      stamp: row.editStamp ?? row.updatedAt,
      fields: FIELD_NAMES[table].filter((field) => field in (change.payload ?? {}) || agreed?.fields.includes(field)),
    };
  if (!row || !(verdict instanceof Written)) return Object.assign(result, echo);
  const twin = differingTwin(ledger, row);
  if (twin) return Object.assign(result, { row, twin });
  const isDerivable = push.brief && baseOf(ledger, push.actor, change) === (verdict.before?.updatedAt ?? null);
  return Object.assign(result, isDerivable || !echo.row ? { set: beyond(row, verdict.before, change) } : echo);
}

function applyGroup(context: PushContext, push: Push, group: Change[]): ChangeResult[] {
  const { ledger, clock } = context;
  const rollBack = ledger.savepoint();
  const lastStamp = clock.last;
  const malformed = checkNoRepeats(group);
  let failed = false;
  const judged = group.map((change) => {
    const verdict = replay(context, push, change) ?? malformed ?? attempt(context, push, change, failed);
    failed ||= verdict instanceof Rejection || (isRepeat(verdict) && verdict.status === 'conflict');
    return { change, verdict };
  });
  for (const one of judged) {
    if (failed) break;
    const noRoom = one.verdict instanceof Written && checkRoom(ledger, one.change, one.verdict.before);
    if (noRoom) [one.verdict, failed] = [noRoom, true];
  }
  if (failed) {
    rollBack();
    // A clock past the newest row would announce news that no pull ever brings.
    clock.last = lastStamp;
  } else {
    ledger.closeAction(push.actor.id, !!group[0]?.editedAt);
  }

  return judged.map(({ change, verdict }) => {
    if (isRepeat(verdict)) return verdict;
    const result = resultOf(context, push, change, verdict, failed);
    const isBase = !failed && (verdict instanceof Written || verdict === 'agreed');
    if (change.id)
      ledger.addReceipt({ key: receiptKey(push.actor.id, change.id), rowKey: rowKey(change), isBase, result });
    return result;
  });
}

/**
 * The push rule: one result per change, in order. It changes only the ledger, whose `writtenRows()` and
 * `newReceipts` the caller then stores in one transaction.
 */
export function applyPush(context: PushContext, push: Push): ChangeResult[] {
  return groupsOf(push.changes).flatMap((group) => applyGroup(context, push, group));
}
