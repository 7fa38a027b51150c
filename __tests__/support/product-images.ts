import type { Product } from '@/domain/rows';
import { packShot } from '@/scripts/demo/pack-shot';
import { withImage } from '@/scripts/demo/product-image';
import { RANGES } from '@/scripts/demo/ranges';

import type { TestServer } from './server';

/** Uploads a different picture for each of these products, which the server already has. */
export async function seedImages(server: TestServer, products: readonly Product[]) {
  const [workspace, uploader] = [await server.storageOf(), await server.addUser()];
  const ranges = Object.values(RANGES);
  const pictured: Product[] = [];
  for (const [at, product] of products.entries()) {
    const range = ranges[at % ranges.length]!;
    const sizeCm: [number, number, number] = [product.widthCm, product.heightCm, product.depthCm];
    const picture = await packShot({ ...range, sizeCm }, `No. ${at + 1}`, `hsl(${(at * 47) % 360}, 70%, 65%)`);
    pictured.push(await withImage(workspace, uploader, product, picture));
  }
  await server.seed({ products: pictured });
  return pictured;
}
