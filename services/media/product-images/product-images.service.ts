import { imageIdOf } from '@/domain/rows';
import type { DataChange } from '@/services/database/change-feed.service';

import { ImageFetcher, type FetcherParts } from './image-fetcher.service';
import { selectAssignedProducts, selectPlacedProducts } from './product-images.queries';

/** Images that become ready within this time are drawn in one go. */
const BATCH_MS = 16;

const NAMING_IMAGES = ['products', 'assignments', 'publishedLayouts'] as const;

/** Keeps the images of placed and assigned products on the device, and gives the screens their URIs without a wait. */
export class ProductImages {
  readonly fetcher: ImageFetcher;
  private readonly uris = new Map<string, string>();
  private readonly watchers = new Map<string, Set<() => void>>();
  private readonly changed = new Set<string>();
  private readonly cleanUps: (() => void)[];
  private batch: ReturnType<typeof setTimeout> | undefined;
  /** The products whose images have been asked for. Null when they must be looked up again. */
  private placed: Set<string> | null = null;

  constructor(private readonly parts: FetcherParts) {
    const { database, engine, files } = parts;
    this.fetcher = new ImageFetcher(parts);
    this.cleanUps = [
      () => this.fetcher.stop(),
      () => clearTimeout(this.batch),
      database.subscribe((change) => this.notice(change)),
      files.subscribe((id) => {
        this.uris.delete(id);
        if (this.watchers.has(id)) void this.load(id);
      }),
      engine.addCompanion({ afterSync: () => void this.fetchPlaced() }),
    ];
  }

  /** Null until `watch` has found the image on the device or fetched it. */
  uriOf(id: string): string | null {
    return this.uris.get(id) ?? null;
  }

  /** Calls `listener` whenever the image's URI changes, until the returned function is called. */
  watch(id: string, listener: () => void): () => void {
    const listeners = this.watchers.get(id) ?? new Set();
    this.watchers.set(id, listeners.add(listener));
    if (listeners.size === 1 && !this.uris.has(id)) {
      if (this.parts.files.has(id)) void this.load(id);
      else this.fetcher.fetchFirst([id]);
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) this.watchers.delete(id);
    };
  }

  close(): void {
    this.cleanUps.splice(0).forEach((cleanUp) => cleanUp());
  }

  private async load(id: string): Promise<void> {
    // An image that cannot be read is drawn as a missing one.
    const uri = await this.parts.files.uriOf(id).catch(() => null);
    if (uri && this.parts.files.has(id)) this.uris.set(id, uri);
    if (this.changed.size === 0) this.batch = setTimeout(() => this.announce(), BATCH_MS);
    this.changed.add(id);
  }

  private announce(): void {
    const ids = [...this.changed];
    this.changed.clear();
    for (const id of ids) this.watchers.get(id)?.forEach((listener) => listener());
  }

  /** A tap on + changes a position too, and a shelf's photo is a file too. Neither must cost a search of the workspace. */
  private notice({ origin, topics, rows }: DataChange): void {
    const hasNewFiles = origin === 'reset' || topics.has('attachments');
    const placesMore = rows.some(({ table, row }) => table === 'positions' && row && !this.placed?.has(row.productId));
    const files = rows.flatMap(({ table, row }) => (table === 'attachments' ? [row] : []));
    const areOfShelves = files.length > 0 && files.every((file) => file?.parentType !== 'product');
    if ((hasNewFiles && !areOfShelves) || placesMore || NAMING_IMAGES.some((topic) => topics.has(topic)))
      this.placed = null;
    if (hasNewFiles) this.fetcher.fetchFirst(this.watchers.keys());
  }

  private async fetchPlaced(): Promise<void> {
    if (this.placed) return;
    const placed = (this.placed = new Set<string>());
    try {
      const products = await this.parts.database.read(async (sql) => [
        ...(await selectPlacedProducts(sql)),
        ...(await selectAssignedProducts(sql)),
      ]);
      for (const { id } of products) placed.add(id);
      this.fetcher.fetchAhead(products.flatMap((product) => imageIdOf(product) ?? []));
    } catch {
      // The next sync looks again.
      this.placed = null;
    }
  }
}
