import { FileError } from '@/domain/sheets/faults';
import { checkSheetSize, isBlank, type Cell, type SheetRow } from '@/domain/sheets/rows';

import type { Dates } from './dates';
import type { Attributes, XmlListener } from './xml';

const LAST = { row: 1_048_576, column: 16_384 };

/** The parts of a text with mixed fonts are all `t`. So is the guide to its reading that Japanese Excel adds. */
function isText(name: string, parent: string | undefined): boolean {
  return name === 't' && parent !== 'rPh';
}

/** V8 keeps the whole piece of XML for as long as a slice of it lives, so the text is copied out. */
function kept(text: string): string {
  return ` ${text}`.trim();
}

/** Fills `strings` with the texts that cells refer to by number. */
export function sharedStringsListener(strings: string[]): XmlListener {
  let whole = '';
  return {
    close(name, text, parent) {
      if (isText(name, parent)) whole += text;
      if (name !== 'si') return;
      strings.push(kept(whole));
      whole = '';
      checkSheetSize({ cells: strings.length });
    },
  };
}

/** From 0, of a reference such as `AB12`. */
function columnOf(reference: string): number {
  let number = 0;
  for (let at = 0; reference.charCodeAt(at) > 64; at++) number = number * 26 + reference.charCodeAt(at) - 64;
  return number - 1;
}

/** What the sheets of one workbook share. */
export interface Shared {
  strings: string[];
  dates: Dates;
  cellCount: number;
}

/** Undefined for a cell that makes no sense. A formula's error, such as #N/A, reads as empty. */
function valueOf({ t: type = 'n', s: style }: Attributes, text: string, { strings, dates }: Shared): Cell | undefined {
  if (text === '' || type === 'e') return '';
  if (type === 's') return strings[Number(text)];
  if (type === 'n') return Number.isNaN(Number(text)) ? undefined : dates.shown(Number(text), style);
  if (type === 'b') return String(text === '1');
  return type === 'd' ? text.slice(0, 10) : kept(text);
}

/** Collects the rows that hold anything. Each ends at its last filled cell. */
export class Worksheet implements XmlListener {
  readonly rows: SheetRow[] = [];
  /** Of the longest row. */
  width = 0;
  private rowTags = 0;
  private line = 0;
  private cells: Cell[] = [];
  private column = -1;
  private cell: Attributes = {};
  private text = '';

  constructor(private readonly shared: Shared) {}

  open(name: string, attributes: () => Attributes): void {
    if (name === 'c') this.startCell(attributes());
    else if (name === 'row') this.startRow(attributes());
  }

  close(name: string, text: string, parent?: string): void {
    if (name === 'v' || isText(name, parent)) this.text += text;
    else if (name === 'c') this.endCell();
    else if (name === 'row') this.endRow();
  }

  private startRow({ r: number }: Attributes): void {
    const line = number ? Number(number) : this.line + 1;
    if (!(line > this.line && line <= LAST.row)) throw new FileError('damaged');
    this.line = line;
    this.cells = [];
    this.column = -1;
  }

  private startCell(cell: Attributes): void {
    const column = cell.r ? columnOf(cell.r) : this.column + 1;
    if (column <= this.column || column >= LAST.column) throw new FileError('damaged');
    this.column = column;
    this.cell = cell;
    this.text = '';
  }

  private endCell(): void {
    const value = valueOf(this.cell, this.text, this.shared);
    if (value === undefined) throw new FileError('damaged');
    if (value === '') return;
    while (this.cells.length < this.column) this.cells.push('');
    this.cells.push(value);
  }

  private endRow(): void {
    const { rows, cells, shared } = this;
    shared.cellCount -= rows.length * this.width;
    // A copy has no room to spare, which a list that grew has.
    if (!isBlank(cells)) rows.push({ line: this.line, cells: cells.slice() });
    this.width = Math.max(this.width, cells.length);
    shared.cellCount += rows.length * this.width;
    checkSheetSize({ rows: rows.length, lines: ++this.rowTags, cells: shared.cellCount });
  }
}
