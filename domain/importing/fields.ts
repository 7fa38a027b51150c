import type { UsualHeaders } from '@/domain/sheets';

const BARCODE = /^(upc[ae]?|ean|gtin|barcode|scancode)(8|12|13|14|upc|ean|gtin|isbn|barcode|or)*(code|number|no|s)?$/;

const PRODUCT_HEADERS = {
  upc: [BARCODE, /^globaltradeitemnumber$/],
  /** Has the code in the rows where `upc` lacks it. */
  otherUpc: [BARCODE],
  sku: [/^sku(id|code|number|no)?$/, /^(article|art|item|product|stock)(id|code|number|no|nr)$/],
  name: [/^name$/, /^title$/, /^(description|desc)$/, /^(product|item|shortdescription)$/],
  brand: [/^brand(s|name)?$/, /^(vendor|manufacturer)$/],
  category: [/^categor(y|ies|yname)$/, /^department$/],
  width: [/^width$/, /^w$/],
  height: [/^height$/, /^h$/],
  depth: [/^depth$/, /^d$/, /^(length|l)$/],
  /** Gives each row's unit of length. */
  unit: [/^(dimensions?|size|length|width)(units?|uom)(code)?$/, /^(units?|uom|unitofmeasure)(code)?$/],
};

const STORE_HEADERS = {
  code: [/^(store|shop|branch|site|location)?(code|number|no|nr|id)$/],
  name: [/^(store|shop|branch|site|location)?name$/, /^(store|shop|branch)$/],
  city: [/^(store)?(city|town)$/],
};

const POSITION_HEADERS = {
  planogram: [/^(planogram|pog|plan)name$/, /^(planogram|pog|plan)$/],
  segment: [/^(segment|bay|section|module)(number|no|nr)?$/],
  shelf: [/^shelf(number|no|nr|level)?$/, /^(level|fixture)(number|no|nr)?$/],
  position: [/^(position|pos)(number|no|nr)?$/, /^(sequence|seq|order|locationid)$/],
  facings: [/^(h|horizontal)?facings?(wide|w|horizontal)?$/, /^(fw|wide)$/],
  facingsHigh: [/^facings?(high|h|vertical)$/, /^((v|vertical)facings?|fh|high)$/],
  facingsDeep: [/^facings?(deep|d)$/, /^((d|depth)facings?|fd|deep)$/],
  orientation: [/^orientation$/],
  peg: [/^peg(id|position|location|hole)?$/],
  ...PRODUCT_HEADERS,
  store: [/^store(code|number|no|nr)?$/],
  planogramId: [/^(planogram|pog)(id|number|no|nr)$/],
  planogramCategory: [/^(planogram|pog)category$/],
  status: [/^planogramstatus$/],
  segmentWidth: [/^(segment|bay|section|module)width$/],
  segmentHeight: [/^(segment|bay|section|module)height$/],
  fixtureType: [/^(fixture|shelf)type$/],
  shelfWidth: [/^(shelf|fixture)width$/],
  /** The room above the shelf, or its level over the floor. */
  shelfHeight: [/^shelfheight$/],
  shelfDepth: [/^(shelf|fixture)depth$/],
  fixtureHeight: [/^(fixtureheight|shelfthickness)$/],
  fixtureX: [/^(shelf|fixture)x$/],
  fixtureY: [/^(shelf|fixture)y$/],
  pegPitch: [/^pegpitch$/],
  signText: [/^signtext$/],
  x: [/^xonfixture$/],
  y: [/^yonfixture$/],
};

export type Field = keyof typeof POSITION_HEADERS | keyof typeof STORE_HEADERS;

/** In the order that fills an empty workspace. */
export const IMPORT_KINDS = ['stores', 'products', 'pictures', 'planograms'] as const;

export type ImportKind = (typeof IMPORT_KINDS)[number];

export type SheetKind = Exclude<ImportKind, 'pictures'>;

export const USUAL_HEADERS: Record<SheetKind, UsualHeaders<Field>> = {
  products: PRODUCT_HEADERS,
  stores: STORE_HEADERS,
  planograms: POSITION_HEADERS,
};

export function fieldsOf(kind: SheetKind): Field[] {
  return Object.keys(USUAL_HEADERS[kind]) as Field[];
}

export const SIZE_FIELDS = ['width', 'height', 'depth'] as const satisfies Field[];

export const LENGTH_FIELDS: readonly Field[] = [
  ...SIZE_FIELDS,
  ...(['segmentWidth', 'segmentHeight', 'shelfWidth', 'shelfHeight', 'shelfDepth'] as const),
  ...(['fixtureHeight', 'fixtureX', 'fixtureY', 'pegPitch', 'x', 'y'] as const),
];
