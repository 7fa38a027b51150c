import type { Planogram, PlanogramRows, Product, Store } from '@/domain/rows';

/** What imports and exports read of a workspace, on a device or on the server. Rows are live unless said otherwise. */
export interface WorkspaceReader {
  stores(): Promise<Store[]>;
  products(): Promise<Product[]>;
  /** By `gtinKey`. */
  productsWithKeys(keys: string[]): Promise<Product[]>;
  /** Deleted ones too. */
  productsWithIds(ids: string[]): Promise<Product[]>;
  planogramsOf(storeId: string): Promise<Planogram[]>;
  planogramIdsPlacing(productIds: string[]): Promise<string[]>;
  planogramRows(id: string): Promise<PlanogramRows | null>;
  /** The names of these attachments, by their ids. */
  fileNames(ids: string[]): Promise<Map<string, string>>;
}
