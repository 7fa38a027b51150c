import { format } from 'date-fns/format';

import { sideOf, type Difference, type PositionSide } from '@/domain/compare';
import { byName } from '@/domain/exporting/lists';
import { displayName, type User } from '@/domain/rows';
import type { OutCell, OutSheet } from '@/domain/sheets';

import type { Deed } from './facts';
import type { ReviewRow } from './filter';

/** Keeps a cell within the 32,767 characters that Excel allows. */
const MOST_LISTED = 100;

export interface ExportRow extends ReviewRow {
  whatDiffers: string;
}

export interface ExportPage {
  rows: ExportRow[];
  /** Null after the last store. */
  next: string | null;
}

const HEADERS = [
  ...['Store code', 'Store', 'Planogram', 'State', 'Late', 'Published plan', 'Number', 'Due'],
  ...['Last visit', 'Visited by', 'Differences', 'What differs', 'Out of stock', 'Overflows', 'Photos'],
  ...['Verdict', 'Verdict note', 'Last edit', 'Edited by'],
];

function facingsText({ facingsWide, facingsHigh, facingsDeep }: PositionSide, other: PositionSide): string {
  const isStackSame = facingsHigh === other.facingsHigh && facingsDeep === other.facingsDeep;
  return isStackSame ? String(facingsWide) : `${facingsWide}×${facingsHigh}×${facingsDeep}`;
}

function differenceText(difference: Difference): string {
  if (difference.kind === 'facings') {
    const { product, from, to } = difference;
    return `${product.name}: facings ${facingsText(from, to)} → ${facingsText(to, from)}`;
  }
  if ('product' in difference) return `${difference.product.name}: ${difference.kind}`;
  const { segment, fixture } = sideOf(difference).address;
  const change = difference.from && difference.to ? 'changed' : difference.to ? 'added' : 'removed';
  return `Segment ${segment}${fixture ? `, ${fixture.kind} ${fixture.number}` : ''}: ${change}`;
}

/** In short, to fit one cell. */
export function whatDiffers(differences: readonly Difference[]): string {
  const rest = differences.length - MOST_LISTED;
  return [...differences.slice(0, MOST_LISTED).map(differenceText), ...(rest > 0 ? [`and ${rest} more`] : [])].join(
    '; ',
  );
}

/** Times are those of the place where it runs. */
export function visitsSheet(rows: ExportRow[], users: readonly User[]): OutSheet {
  const names = new Map<string | null, string>(users.map((user) => [user.id, displayName(user)]));
  const deedCells = (deed: Deed | null): OutCell[] =>
    deed ? [format(deed.at, 'yyyy-MM-dd HH:mm'), names.get(deed.by) ?? null] : [null, null];
  const cellsOf = ({ store, plan, visit, ...row }: ExportRow): OutCell[] => [
    ...[{ code: store.code }, store.name, row.name, row.state, row.isLate ? 'yes' : 'no'],
    ...[plan?.name ?? null, plan?.number ?? null, plan?.dueOn ?? null],
    ...[...deedCells(visit), row.differences, row.whatDiffers, row.outOfStock, row.overflows, row.photos],
    ...[visit?.verdict?.verdict ?? null, visit?.verdict?.note ?? null, ...deedCells(row.edit)],
  ];
  return { name: 'Visits', headers: HEADERS, rows: byName(rows, ({ store }) => store.name).map(cellsOf) };
}
