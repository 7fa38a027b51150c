import { compareText } from '@/domain/layout';
import { sortKey, type Product, type Store } from '@/domain/rows';
import { eachPaced, exactAmount, type OutCell, type OutSheet, type Pace } from '@/domain/sheets';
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

export async function productsSheet(products: Product[], units: Units, pace: Pace): Promise<OutSheet> {
  const rows: OutCell[][] = [];
  await eachPaced(products, pace, (product) => rows.push(productCells(product, units)));
  return { name: 'Products', headers: productHeaders(units), rows };
}

export function storesSheet(stores: Store[]): OutSheet {
  const rows = byName(stores, ({ name }) => name).map(({ code, name, city }) => [{ code }, name, city]);
  return { name: 'Stores', headers: ['Code', 'Name', 'City'], rows };
}
