import type { Warning } from '@/domain/analysis';
import type { Plan, PositionPlace } from '@/domain/layout';
import type { FixtureType } from '@/domain/rows';

export interface PdfOptions {
  images: boolean;
  labels: boolean;
  list: boolean;
}

export type ColumnName =
  'done' | 'number' | 'place' | 'product' | 'brand' | 'upc' | 'x' | 'y' | 'width' | 'wide' | 'high' | 'deep' | 'notes';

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
  columns: Record<ColumnName, string>;
  page: (number: number, count: number) => string;
  segment: (number: number, widthCm: string) => string;
  fixtureType: (type: FixtureType) => string;
  place: (segmentNumber: number, type: FixtureType, heightCm: string) => string;
  warning: (warning: Warning) => string;
}

export interface PdfSource {
  plan: Plan;
  options: PdfOptions;
  texts: PdfTexts;
  /** Data URIs by product id. */
  images: ReadonlyMap<string, string>;
}

/** A position with the numbers that the drawing and the list know it by. */
export interface Entry extends PositionPlace {
  number: number;
  segmentNumber: number;
}

/** What every part of the document is made from. */
export interface Job extends Omit<PdfSource, 'images'> {
  /** By position id, in walking order. */
  entries: ReadonlyMap<string, Entry>;
  /** The id of each product's embedded image. */
  imageIds: ReadonlyMap<string, string>;
}
