import type { Cells } from '@/domain/importing/cells';
import type { CodeReader } from '@/domain/importing/codes';
import type { Field } from '@/domain/importing/fields';
import {
  FIXTURE_TYPES,
  fixtureFields,
  holdsPositions,
  ORIENTATIONS,
  parseDecimal,
  PLANOGRAM_STATUSES,
  planogramFields,
  positionFields,
  type Fields,
  type FixtureType,
} from '@/domain/rows';
import { quoted, RowFault, type SheetRow } from '@/domain/sheets';

export interface Peg {
  /** Both count from 1, rows from the top. */
  row: number;
  column: number;
}

export interface ListedPosition extends Pick<
  Fields<'positions'>,
  'facingsWide' | 'facingsHigh' | 'facingsDeep' | 'orientation'
> {
  upc: string;
  order: number;
  peg?: Peg;
  xCm?: number;
  yCm?: number;
}

export interface ListedFixture extends Partial<Omit<Fields<'fixtures'>, 'segmentId'>> {
  /** The room above it, or its level over the floor. */
  shelfHeightCm?: number;
}

/** What one row of a position list says. Without a position it stands for an empty fixture, or an empty segment. */
export interface ListRow {
  source: SheetRow;
  planogram: Partial<Pick<Fields<'planograms'>, 'category' | 'status'>> & { id: string; name: string };
  segment: { label: string; widthCm?: number; heightCm?: number };
  shelf: string;
  fixture?: ListedFixture;
  position?: ListedPosition;
}

const LONGEST_NAME = 80;
const PEG = /^r(?:ow)? ?(\d{1,3})[ ,;/-]*c(?:ol(?:umn)?)? ?(\d{1,3})$/i;

const OTHER_SPELLINGS: Record<string, string> = { pegboard: 'pegboard_multi', peg: 'pegboard_multi' };

function choice<Value extends string>(
  cells: Cells,
  row: SheetRow,
  field: Field,
  values: readonly Value[],
): Value | undefined {
  const cell = cells.text(row, field);
  if (cell === '') return undefined;
  const bare = (text: string): string => text.toLowerCase().replace(/[\s_°-]/g, '');
  const found = values.find((value) => bare(value) === bare(cell) || value === OTHER_SPELLINGS[bare(cell)]);
  if (!found) throw new RowFault('notAChoice', { field, cell: quoted(cell), choices: values.join(', ') });
  return found;
}

function readPeg(cells: Cells, row: SheetRow): Peg | undefined {
  const cell = cells.text(row, 'peg');
  if (cell === '') return undefined;
  const [, down, across] = (PEG.exec(cell) ?? []).map(Number);
  if (!down || !across) throw new RowFault('notAPeg', { field: 'peg', cell: quoted(cell) });
  return { row: down, column: across };
}

/** A data frame writes shelf 2 as "2.0", and a label may have a leading zero. */
function labelOf(cells: Cells, row: SheetRow, field: Field): string {
  return cells.text(row, field).replace(/^0*(\d+)(?:[.,]0+)?$/, '$1');
}

function readPosition(cells: Cells, row: SheetRow, upc: string): ListedPosition {
  const count = (field: Field, stored: 'facingsWide' | 'facingsHigh' | 'facingsDeep'): number =>
    cells.checked(row, field, positionFields.shape[stored], parseDecimal(cells.text(row, field))) ?? 1;
  const order = parseDecimal(cells.text(row, 'position').replace(/^\D+/, ''));
  return {
    upc,
    order: Number.isNaN(order) ? Number.MAX_SAFE_INTEGER : order,
    facingsWide: count('facings', 'facingsWide'),
    facingsHigh: count('facingsHigh', 'facingsHigh'),
    facingsDeep: count('facingsDeep', 'facingsDeep'),
    orientation: choice(cells, row, 'orientation', ORIENTATIONS) ?? 'front',
    peg: readPeg(cells, row),
    xCm: cells.offset(row, 'x'),
    yCm: cells.offset(row, 'y'),
  };
}

function readFixture(cells: Cells, row: SheetRow, type: FixtureType | undefined): ListedFixture {
  return {
    type,
    xCm: cells.offset(row, 'fixtureX'),
    yCm: cells.offset(row, 'fixtureY'),
    widthCm: cells.dimension(row, 'shelfWidth'),
    heightCm: cells.dimension(row, 'fixtureHeight'),
    depthCm: cells.dimension(row, 'shelfDepth'),
    shelfHeightCm: cells.offset(row, 'shelfHeight'),
    pegPitchCm: cells.dimension(row, 'pegPitch'),
    // A sign keeps its line breaks.
    text: cells.checked(row, 'signText', fixtureFields.shape.text, String(cells.raw(row, 'signText')).trim()),
  };
}

export function listRowReader(cells: Cells, codeOf: CodeReader, fileName: string): (row: SheetRow) => ListRow {
  const isNamed = cells.has('planogram') || cells.has('planogramId');
  const nameOfFile = fileName.replace(/(?<=.)\.\w+$/, '').slice(0, LONGEST_NAME);

  function readPlanogram(row: SheetRow): ListRow['planogram'] {
    const { name: nameRule, category } = planogramFields.shape;
    const name = cells.checked(row, 'planogram', nameRule) ?? cells.checked(row, 'planogramId', nameRule);
    if (isNamed && !name) throw new RowFault('missing', { field: 'planogram' });
    return {
      id: cells.text(row, 'planogramId'),
      name: name ?? nameOfFile,
      category: cells.checked(row, 'planogramCategory', category),
      status: choice(cells, row, 'status', PLANOGRAM_STATUSES),
    };
  }

  return (row) => {
    const upc = codeOf(row);
    const position = upc ? readPosition(cells, row, upc) : undefined;
    const type = choice(cells, row, 'fixtureType', FIXTURE_TYPES) ?? (position?.peg && 'pegboard_multi');
    const shelf = labelOf(cells, row, 'shelf');
    const segment = {
      label: labelOf(cells, row, 'segment'),
      widthCm: cells.dimension(row, 'segmentWidth'),
      heightCm: cells.dimension(row, 'segmentHeight'),
    };
    const isEmptyOnPurpose = cells.text(row, 'facings') === '' && (type || (shelf === '' && segment.widthCm));
    if (!position && !isEmptyOnPurpose) throw new RowFault('noUpc');
    if (segment.label === '' && cells.has('segment')) throw new RowFault('missing', { field: 'segment' });
    if (position && !type && shelf === '') throw new RowFault('missing', { field: 'shelf' });
    if (position && type && !holdsPositions(type)) throw new RowFault('holdsNothing');
    const fixture = position || type ? readFixture(cells, row, type) : undefined;
    return { source: row, planogram: readPlanogram(row), segment, shelf, fixture, position };
  };
}
