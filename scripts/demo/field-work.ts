import { randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns';

import '@/locales';

import { differencesBetween } from '@/domain/compare';
import type { ChangeSet, EditResult } from '@/domain/editing';
import { addressOf, findPosition, walkPositions, withChanges, type Plan, type PositionPlace } from '@/domain/layout';
import type { RowTables } from '@/domain/protocol/stamps';
import { publish, type Publication } from '@/domain/publishing';
import { TABLE_NAMES, type Actor, type Assignment, type Role, type Visit } from '@/domain/rows';
import { finishing, newVisit, noting, planReset, type FindingDraft } from '@/domain/visits';
import { addressText } from '@/hooks/analysis/address-text';
import { writeRows } from '@/server/storage/locked-clock';
import type { WorkspaceStorage } from '@/server/storage/rows';

import { accepted } from './build-planogram';
import { shelfPhoto } from './shelf-photo';
import { upload } from './upload';

const MINUTES_PER_RESET = 35;

export interface Published {
  plan: Plan;
  /** By store. */
  assignments: Map<string, Assignment>;
}

export interface ResetUnderWay {
  visit: Visit;
  published: Plan;
  shelf: Plan;
}

/** The `nth` position in walking order, from 0. */
export function placeAt(plan: Plan, nth: number): PositionPlace {
  const place = walkPositions(plan)[nth];
  if (!place) throw new Error(`The demo's ${plan.planogram.name} has no position ${nth}.`);
  return place;
}

/** Publishes, resets and reports with the actions that users would take, and writes them straight to the server. */
export class FieldWork {
  constructor(
    private readonly workspace: WorkspaceStorage,
    private readonly team: Record<Role, Actor>,
    /** By product id. */
    private readonly pictures: ReadonlyMap<string, Buffer>,
  ) {}

  async publish(plan: Plan, publication: Publication): Promise<Published> {
    const changeSet = publish(plan, publication, [], randomUUID);
    await this.write('manager', changeSet);
    const assignments = changeSet.changes.flatMap((change) => (change.table === 'assignments' && change.after) || []);
    return { plan, assignments: new Map(assignments.map((assignment) => [assignment.storeId, assignment])) };
  }

  async start({ plan, assignments }: Published, current: Plan): Promise<ResetUnderWay> {
    const { id: planogramId, storeId } = current.planogram;
    const assignment = assignments.get(storeId);
    if (!assignment) throw new Error(`The demo's ${plan.planogram.name} was not published to that store.`);
    const { changeSet, steps } = planReset({ assignment, resets: [] }, plan, plan.rows.products, current);
    const about = { storeId, planogramId, assignmentId: assignment.id, steps: JSON.stringify(steps) };
    const visit = newVisit(randomUUID(), subMinutes(new Date(), MINUTES_PER_RESET), { kind: 'reset', ...about });
    await this.write('field', changeSet);
    await writeRows(this.workspace, { visits: [visit] }, this.team.field.id);
    const shelf = withChanges(current, changeSet.changes, [...plan.rows.products.values()]);
    return { visit, published: plan, shelf };
  }

  async correct(reset: ResetUnderWay, result: EditResult): Promise<void> {
    const { changeSet } = accepted(result);
    await this.write('field', changeSet);
    reset.shelf = withChanges(reset.shelf, changeSet.changes);
  }

  async find({ visit, shelf }: ResetUnderWay, place: PositionPlace, draft: FindingDraft): Promise<void> {
    const { position, product } = place.position;
    const about = { positionId: position.id, productId: product.id, name: product.name };
    const address = addressOf(shelf, findPosition(shelf, position.id) ?? place);
    const finding = { ...about, place: addressText(address), ...draft };
    await this.write('field', noting(visit.id, finding, randomUUID));
  }

  /** Of the bay in which a product is sold out. */
  async photograph(reset: ResetUnderWay, soldOut: PositionPlace): Promise<void> {
    const { id: parentId } = soldOut.position.position;
    const photo = await shelfPhoto(soldOut.segment, this.pictures, parentId);
    const form = { parentType: 'position', parentId, fileName: 'After the reset.jpg' } as const;
    const { id, fileName } = await upload(this.workspace, this.team.field, form, photo);
    await this.find(reset, soldOut, { kind: 'photo', name: fileName, text: id });
  }

  async finish({ visit, published, shelf }: ResetUnderWay, note: string): Promise<void> {
    await this.write('field', finishing(visit, new Date(), note, differencesBetween(published, shelf)));
  }

  private async write(role: Role, { changes }: ChangeSet): Promise<void> {
    const rowsOf = (table: string): unknown[] =>
      changes.flatMap((change) =>
        change.table === table ? (change.after ?? { ...change.before, deleted: true }) : [],
      );
    const tables = Object.fromEntries(TABLE_NAMES.map((table) => [table, rowsOf(table)])) as RowTables;
    await writeRows(this.workspace, tables, this.team[role].id);
  }
}
