export { FILE_UNITS, planColumns, type ColumnPlan, type ImportOptions } from './columns';
export { CatalogueError, describeFault, FAULT_TEXTS, type Fault } from './faults';
export {
  CATALOGUE_FIELDS,
  sameHeader,
  SIZE_FIELDS,
  type CatalogueField,
  type SizeField,
} from '@/domain/sheets/headers';
export * from './import';
export { checkCatalogueSize, readCatalogueTable, type CatalogueTable } from '@/domain/sheets/table';
export type { Unit } from '@/domain/units';
