import type { Warning } from '@/domain/analysis';
import type { Difference, Phase } from '@/domain/compare';
import type { Face } from '@/domain/drawing';
import type { Address, Plan, PositionPlace } from '@/domain/layout';
import type { Cm, Orientation, Position } from '@/domain/rows';
import type { Units } from '@/domain/units';

import type { PaperName } from './paper';

/** The whole planogram on a page with its product list, or a reset pack. */
export const PDF_KINDS = ['planogram', 'pack'] as const;

export type PdfKind = (typeof PDF_KINDS)[number];

export interface PdfOptions {
  kind: PdfKind;
  images: boolean;
  labels: boolean;
  list: boolean;
  paper: PaperName;
}

export type ColumnName =
  | 'done'
  | 'number'
  | 'place'
  | 'product'
  | 'brand'
  | 'upc'
  | 'turned'
  | 'x'
  | 'y'
  | 'width'
  | 'wide'
  | 'high'
  | 'deep'
  | 'notes'
  | 'item'
  | 'change'
  | 'barcode';

export type ListName = Phase | 'all';

export interface StepWords {
  subject: string;
  change: string;
  place: string;
}

/** Plain text in the reader's language. The document escapes it. */
export interface PdfTexts {
  language: string;
  /** Under the planogram's name on every page. */
  subtitle: string;
  /** The planogram's size and counts. */
  summary: string;
  printed: string;
  elevationNote: string;
  listNote: string;
  segmentNote: string;
  stepsNote: string;
  columns: Record<ColumnName, string>;
  page: (number: number, count: number) => string;
  segment: (number: number, width: Cm) => string;
  /** For a sign with no text of its own. */
  sign: string;
  place: (address: Address) => string;
  /** Within its segment: "Shelf 3". */
  fixture: (address: Address) => string;
  length: (length: Cm) => string;
  facings: (position: Position) => string;
  listTitle: (name: ListName, count: number, continued: boolean) => string;
  step: (difference: Difference, list: ListName) => StepWords;
  face: (face: Exclude<Face, 'front'>, productName: string) => string;
  orientation: (orientation: Orientation) => string;
  warning: (warning: Warning) => string;
}

export interface PdfSource {
  plan: Plan;
  options: PdfOptions;
  units: Units;
  texts: PdfTexts;
  /** For a reset pack: what leads to `plan`. Null if it is to be built from nothing. */
  steps: readonly Difference[] | null;
  /** Data URIs by product id. */
  images: ReadonlyMap<string, string>;
}

export interface Page {
  /** Markup. */
  body: string;
  /** Plain text at the foot. */
  note: string;
}

/** A position with the number that the drawing and the list know it by. */
export interface Entry extends PositionPlace {
  number: number;
}

/** What every part of the document is made from. */
export interface Job extends Omit<PdfSource, 'images'> {
  /** By position id, in walking order. */
  entries: ReadonlyMap<string, Entry>;
  /** The id of each product's embedded image. */
  imageIds: ReadonlyMap<string, string>;
}
