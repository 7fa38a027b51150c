import type { SheetKind } from './fields';
import type { Importer } from './job';
import { importPlanograms } from './planograms';
import { importProducts } from './products';
import { importStores } from './stores';

export { planColumns } from './columns';
export * from './fields';
export * from './job';
export * from './open-questions';
export * from './pictures';

export const IMPORTERS: Record<SheetKind, Importer> = {
  products: importProducts,
  stores: importStores,
  planograms: importPlanograms,
};
