import type { z } from 'zod';

import { MAX_DIMENSION_CM, MIN_DIMENSION_CM } from '@/domain/rows';
import {
  eachPaced,
  FileError,
  isBlank,
  markProvenBy,
  meaningsOf,
  quoted,
  readingsOf,
  RowFault,
  sameHeader,
  tidy,
  toStoredCm,
  type Cell,
  type Columns,
  type DecimalMark,
  type Pace,
  type Readings,
  type SheetRow,
} from '@/domain/sheets';
import { CM_PER_UNIT, unitNamed, type Unit } from '@/domain/units';

import { checkColumns, planColumns, sampleOf } from './columns';
import { LENGTH_FIELDS, SIZE_FIELDS, type Field, type SheetKind } from './fields';
import type { ImportJob, ImportPlan, Remark } from './job';

/** A column headed UOM often says how the product is sold, which tells nothing of its size. */
const SELLING_UNIT =
  /^(ea|each|pc[es]?|pieces?|h87|st|units?|ct|count|pk|pack|cs|case|bx|box|set|pair|k?g|kgm|grm|[mc]?l|[mc]lt|ltr|(fl ?)?oz|lbs?)\.?$/i;

const FARTHEST_OFFSET_CM = 1_000_000;

function median(numbers: number[]): number | undefined {
  return numbers.sort((one, other) => one - other)[Math.floor((numbers.length - 1) / 2)];
}

/** Reads the cells of a table by field. What is wrong with a row is thrown as a `RowFault`. */
export class Cells {
  readonly columns: Columns<Field>;
  readonly rows: SheetRow[];
  readonly sample: SheetRow[];
  private readonly columnUnits: Partial<Record<Field, Unit>> = {};
  /** Columns such as "Height UOM", which give the unit of one size. */
  private readonly unitColumns: Columns<Field> = {};
  private readonly used = new Map<Field, Set<Unit>>();
  private marks?: Set<DecimalMark | undefined>;

  constructor(
    kind: SheetKind,
    private readonly job: ImportJob,
  ) {
    const { table, options } = job;
    const plan = planColumns(kind, table, options);
    checkColumns(table, plan, options);
    ({ columns: this.columns, rows: this.rows } = plan);
    this.sample = sampleOf(plan.rows);
    for (const field of LENGTH_FIELDS) {
      const word = plan.unitWords[field];
      if (word && !unitNamed(word) && !options.unit) throw new FileError('unknownColumnUnit', { field, cell: word });
      this.columnUnits[field] = unitNamed(word ?? '');
    }
    for (const field of SIZE_FIELDS) {
      const names = ['unit', 'uom', 'unit code'].map(
        (ending) => `${table.headers[this.columns[field] ?? -1]} ${ending}`,
      );
      const index = table.headers.findIndex((header) => names.some((name) => sameHeader(header, name)));
      if (index >= 0) this.unitColumns[field] = index;
    }
  }

  get unitsUsed(): ImportPlan['unitsUsed'] {
    return Object.fromEntries([...this.used].map(([field, units]) => [field, [...units]]));
  }

  has(field: Field): boolean {
    return this.columns[field] !== undefined;
  }

  /** Calls `read` with each row whose cells stand under their headers, and lists the rows that are left out. */
  each(pace: Pace, refused: Remark[], read: (row: SheetRow) => void): Promise<void> {
    const headers = this.job.table.headers.length;
    const most = Math.max(headers, median(this.sample.map(({ cells }) => cells.length)) ?? 0);
    const fewest = 1 + Math.max(...(['upc', 'code', ...SIZE_FIELDS] as const).map((field) => this.columns[field] ?? 0));
    return eachPaced(this.rows, pace, (row) => {
      const { line, cells, hasStrayQuote } = row;
      const isShifted = cells.length > most || cells.length < fewest || !isBlank(cells.slice(headers));
      const fault = faultOf(() => {
        if (hasStrayQuote) throw new RowFault('strayQuote');
        if (isShifted) throw new RowFault('cellCount', { cells: cells.length, headers });
        read(row);
      });
      if (fault) refused.push({ place: line, fault });
    });
  }

  raw({ cells }: SheetRow, field: Field): Cell {
    const index = this.columns[field];
    return index === undefined ? '' : (cells[index] ?? '');
  }

  text(row: SheetRow, field: Field): string {
    return tidy(this.raw(row, field));
  }

  /** `value`, by default the cell's text, as its schema takes it. Undefined for an empty cell. */
  checked<Value>(row: SheetRow, field: Field, schema: z.ZodType<Value>, value?: unknown): Value | undefined {
    const cell = this.text(row, field);
    if (cell === '') return undefined;
    if (cell.includes('\ufffd')) throw new RowFault('garbled', { field, cell: quoted(cell) });
    const { data, error } = schema.safeParse(value ?? cell);
    if (error) throw new RowFault('invalid', { field, cell: quoted(cell), problem: error.issues[0]?.message ?? '' });
    return data;
  }

  /** In centimetres, of any size. */
  length(row: SheetRow, field: Field): number | undefined {
    const cell = this.lengthCell(row, field);
    if (cell === '') return undefined;
    const readings = readingsOf(cell);
    if (!readings) throw new RowFault('notALength', { field, cell: quoted(cell) });
    const unit = this.namedUnit(row, field, readings) ?? this.usualUnit;
    const mark = readings['.'] === readings[','] ? '.' : (markProvenBy(readings, unit) ?? this.fileMark());
    if (!mark) throw new RowFault('ambiguous', { field, cell, ...meaningsOf(readings) });
    this.used.set(field, (this.used.get(field) ?? new Set<Unit>()).add(unit));
    return toStoredCm(readings[mark], unit);
  }

  outOfRange(row: SheetRow, field: Field, cm: number): RowFault {
    return new RowFault('outOfRange', { field, cell: this.text(row, field), cm });
  }

  dimension(row: SheetRow, field: Field): number | undefined {
    const cm = this.length(row, field);
    if (cm === undefined || (cm >= MIN_DIMENSION_CM && cm <= MAX_DIMENSION_CM)) return cm;
    throw this.outOfRange(row, field, cm);
  }

  offset(row: SheetRow, field: Field): number | undefined {
    const cm = this.length(row, field);
    if (cm === undefined || Math.abs(cm) <= FARTHEST_OFFSET_CM) return cm;
    throw this.outOfRange(row, field, cm);
  }

  /** Stops to ask for the unit if nobody named one, and the longest of `fields` is typically outside these bounds. */
  checkPlausible(fields: readonly Field[], leastCm: number, mostCm: number): void {
    if (this.job.options.unit) return;
    const bare = this.readingsIn(fields).map((found) => found.filter(({ unit }) => !unit));
    const longest = bare.flatMap((found) => (found.length > 0 ? Math.max(...found.map(smallerReading)) : []));
    const cm = (median(longest.filter((amount) => amount > 0)) ?? NaN) * CM_PER_UNIT[this.usualUnit];
    if (cm < leastCm || cm > mostCm) throw new FileError('implausibleSizes', { cm });
  }

  private get usualUnit(): Unit {
    return this.job.options.unit ?? this.job.units;
  }

  private lengthCell(row: SheetRow, field: Field): Cell {
    const cell = this.raw(row, field);
    return typeof cell === 'number' ? cell : tidy(cell);
  }

  private namedUnit(row: SheetRow, field: Field, readings: Readings): Unit | undefined {
    const named = readings.unit ?? this.columnUnits[field];
    const index = this.unitColumns[field] ?? this.columns.unit;
    if (named || index === undefined) return named;
    const word = tidy(row.cells[index] ?? '');
    const unit = unitNamed(word);
    if (!unit && word !== '' && !SELLING_UNIT.test(word)) throw new RowFault('unknownUnit', { cell: quoted(word) });
    return unit;
  }

  /** For each row of the sample, the lengths that can be read, with the unit that the file names for them. */
  private readingsIn(fields: readonly Field[]): Readings[][] {
    return this.sample.map((row) => {
      const found: Readings[] = [];
      for (const field of fields) {
        const readings = readingsOf(this.lengthCell(row, field));
        if (readings) faultOf(() => found.push({ ...readings, unit: this.namedUnit(row, field, readings) }));
      }
      return found;
    });
  }

  /** The decimal mark of the file, if its lengths prove one and only one. */
  private fileMark(): DecimalMark | undefined {
    this.marks ??= new Set(
      this.readingsIn(LENGTH_FIELDS)
        .flat()
        .map((readings) => markProvenBy(readings, readings.unit ?? this.usualUnit)),
    );
    if (this.marks.has('.') === this.marks.has(',')) return undefined;
    return this.marks.has('.') ? '.' : ',';
  }
}

function smallerReading(readings: Readings): number {
  return Math.min(...[readings['.'], readings[',']].filter((amount) => !Number.isNaN(amount)));
}

/** What `read` finds wrong with a row, if anything. */
export function faultOf(read: () => unknown): RowFault | undefined {
  try {
    read();
    return undefined;
  } catch (thrown) {
    if (thrown instanceof RowFault) return thrown;
    throw thrown;
  }
}
