import { rowKey } from '@/domain/rows';

import { checkReferences } from './check-references';
import { receiptKey, type Ledger } from './ledger';
import type { Push } from './load-ledger';
import { proposeRow } from './propose-row';
import { Rejection } from './rejection';
import { stampRow, type StampClock } from './stamps';
import type { Change, ChangeResult } from './wire';

export interface PushContext {
  ledger: Ledger;
  workspaceId: string;
  clock: StampClock;
}

/** A repeated change's first result, a rejection, or whether an accepted change wrote its row. */
type Verdict = ChangeResult | Rejection | boolean;

const WAITS_WITH_GROUP = new Rejection('group', 'Another part of the same action was not applied.');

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

function replay({ ledger }: PushContext, actor: Push['actor'], change: Change): ChangeResult | Rejection | null {
  const receipt = change.id ? ledger.receipts.get(receiptKey(actor.id, change.id)) : undefined;
  if (!receipt) return null;
  if (receipt.rowKey === rowKey(change)) return receipt.result;
  return new Rejection('invalid', 'This id was already used for a change to another row.');
}

function attempt(context: PushContext, actor: Push['actor'], change: Change, groupFailed: boolean): Verdict {
  const { ledger, workspaceId, clock } = context;
  const { table, rowId } = change;
  const proposed = proposeRow(ledger, actor, change, clock.now);
  if (proposed instanceof Rejection) return proposed;
  // After a failure, reference checks would only report its echoes, such as the child of a refused parent.
  if (proposed === null || groupFailed) return false;
  const rejection = checkReferences(ledger, table, ledger.get(table, rowId), proposed);
  if (rejection) return rejection;
  ledger.write({ table, row: stampRow(table, proposed, { workspaceId, userId: actor.id, clock }) });
  return true;
}

function isFailure(verdict: Verdict): boolean {
  return verdict instanceof Rejection || (typeof verdict === 'object' && verdict.status === 'conflict');
}

function applyGroup(context: PushContext, actor: Push['actor'], group: Change[]): ChangeResult[] {
  const { ledger, clock } = context;
  const rollBack = ledger.savepoint();
  const lastStamp = clock.last;
  const malformed = checkNoRepeats(group);
  let failed = false;
  const judged = group.map((change) => {
    const verdict = replay(context, actor, change) ?? malformed ?? attempt(context, actor, change, failed);
    failed ||= isFailure(verdict);
    return { change, verdict };
  });
  if (failed) {
    rollBack();
    // A clock past the newest row would announce news that no pull ever brings.
    clock.last = lastStamp;
  }

  return judged.map(({ change: { id = null, table, rowId }, verdict }) => {
    if (typeof verdict === 'object' && !(verdict instanceof Rejection)) return verdict;
    const row = ledger.get(table, rowId);
    const { reason, message } = verdict instanceof Rejection ? verdict : WAITS_WITH_GROUP;
    const result: ChangeResult = failed ? { id, status: 'conflict', row, reason, message } : { id, status: 'ok', row };
    const wrote = !failed && verdict === true;
    if (id) ledger.addReceipt({ key: receiptKey(actor.id, id), rowKey: rowKey({ table, rowId }), wrote, result });
    return result;
  });
}

/**
 * The push rule: one result per change, in order. It changes only the ledger, whose `writtenRows()` and
 * `newReceipts` the caller then stores in one transaction.
 */
export function applyPush(context: PushContext, { actor, changes }: Push): ChangeResult[] {
  return groupsOf(changes).flatMap((group) => applyGroup(context, actor, group));
}
