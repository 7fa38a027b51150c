import { compareText } from '@/domain/layout';
import { sortKey, type Product, type Store } from '@/domain/rows';
import { exactAmount, type OutCell } from '@/domain/sheets';
import type { Units } from '@/domain/units';

export function byName<Named>(rows: Named[], nameOf: (row: Named) => string): Named[] {
  const keyed = rows.map((row) => ({ row, key: sortKey(nameOf(row)) }));
  return keyed.sort((one, other) => compareText(one.key, other.key)).map(({ row }) => row);
}

export function productHeaders(units: Units): string[] {
  const sizes = ['Width', 'Height', 'Depth'].map((side) => `${side} (${units})`);
  return ['UPC', 'Article number', 'Name', 'Brand', 'Category', ...sizes];
}

export function productCells({ upc, sku, name, brand, category, ...size }: Product, units: Units): OutCell[] {
  const sizes = [size.widthCm, size.heightCm, size.depthCm].map((cm) => exactAmount(cm, units));
  return [{ code: upc }, { code: sku }, { code: name }, brand, category, ...sizes];
}

export const STORE_HEADERS = ['Code', 'Name', 'City'];

export function storeCells({ code, name, city }: Store): OutCell[] {
  return [{ code }, name, city];
}
