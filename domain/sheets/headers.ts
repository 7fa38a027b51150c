import { foldForSearch } from '@/domain/rows';
import { unitNamed, type Unit } from '@/domain/units';

export const TEXT_FIELDS = ['name', 'brand', 'category'] as const;
export const SIZE_FIELDS = ['width', 'height', 'depth'] as const;
/** `unit` is a column that gives each row's unit of length. */
export const CATALOGUE_FIELDS = ['upc', ...TEXT_FIELDS, ...SIZE_FIELDS, 'unit'] as const;

export type CatalogueField = (typeof CATALOGUE_FIELDS)[number];
export type SizeField = (typeof SIZE_FIELDS)[number];

/** Matched against a header without its case, spacing, unit or a leading "product". Earlier patterns win. */
const USUAL_HEADERS: Record<CatalogueField, RegExp[]> = {
  upc: [/^((upca?|ean|gtin|barcode)(8|12|13|14)?)+(code|number|no)?$/],
  name: [/^name$/, /^(description|desc)$/, /^(title|product|item)$/],
  brand: [/^brand(name)?$/],
  category: [/^category(name)?$/],
  width: [/^width$/, /^w$/],
  height: [/^height$/, /^h$/],
  depth: [/^depth$/, /^d$/],
  unit: [/^(dimensions?|size|length)(units?|uom)$/, /^(units?|uom|unitofmeasure)$/],
};

const LONGEST_HEADER = 80;

function wordsOf(header: string): string[] {
  const spaced = header
    .slice(0, LONGEST_HEADER)
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldForSearch(spaced)
    .replace(/width|height|depth|["”]/g, ' $& ')
    .split(/[\s_\-./,:#*()[\]]+/)
    .filter(Boolean);
}

/** The unit that ends a header, as in `width_m`, `widthCm` and "Width in mm". */
export function unitOfHeader(header: string): Unit | undefined {
  return unitNamed(wordsOf(header).slice(1).pop() ?? '');
}

function stemOf(header: string): string {
  return wordsOf(header)
    .filter((word, index) => index === 0 || !unitNamed(word))
    .join('')
    .replace(/^(product|item|article|unit(?=width|height|depth))(?=.)/, '');
}

export type Columns = Partial<Record<CatalogueField, number>>;

/** The index of the column that each field is usually in. */
export function recogniseColumns(headers: readonly string[]): Columns {
  const stems = headers.map(stemOf);
  const columns: Columns = {};
  for (const field of CATALOGUE_FIELDS) {
    const found = USUAL_HEADERS[field]
      .map((pattern) => stems.findIndex((stem) => pattern.test(stem)))
      .find((index) => index >= 0);
    if (found !== undefined) columns[field] = found;
  }
  return columns;
}

/** Whether two headers differ only in letter case and spacing. */
export function sameHeader(one: string, other: string): boolean {
  return wordsOf(one).join('') === wordsOf(other).join('');
}
