import { randomUUID } from 'node:crypto';

import { twoDevices } from '@/__tests__/support/device';
import { aPosition, aProduct } from '@/__tests__/support/rows';
import { imageIdOf, imageUrlOf, newRow, type Product } from '@/domain/rows';
import { errorForReply } from '@/services/http/call-error';
import { DeviceFiles } from '@/services/media/downloads/device-files.service';
import type { MediaApi, MediaFolder } from '@/services/media/media.types';
import { ProductImages } from '@/services/media/product-images/product-images.service';
import { PlanogramSummaries } from '@/services/planograms/summaries.service';

const MINUTE = 60_000;

const aPicturedProduct = () => aProduct({ imageUrl: imageUrlOf(randomUUID()) });

function attachmentOf(product: Product) {
  const id = imageIdOf(product)!;
  const facts = { kind: 'image', fileName: 'pack.png', mime: 'image/png', sizeBytes: 10, remoteId: id } as const;
  const row = newRow<'attachments'>(id, { parentType: 'product', parentId: product.id, ...facts });
  return { ...row, createdBy: randomUUID(), createdAt: new Date().toISOString() };
}

async function setUp(count: number) {
  const { server, me, fixture, planogram } = await twoDevices();
  const download = jest.fn<Promise<void>, Parameters<MediaApi['download']>>(async () => {});
  const folder = { uriOf: async (name: string) => `file://${name}` } as MediaFolder;
  const files = new DeviceFiles(folder, { download, upload: jest.fn() }, new AbortController().signal, []);
  const images = new ProductImages({ database: me.database, engine: me.engine, files });
  const products = Array.from({ length: count }, aPicturedProduct);
  const positions = products.map(({ id }) => aPosition({ fixtureId: fixture.id, productId: id }));
  server.seed({ products, positions });
  const syncAndWait = async (ms = 100) => {
    await me.sync();
    await jest.advanceTimersByTimeAsync(ms);
  };
  return { server, me, fixture, planogram, download, files, images, products, syncAndWait };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'performance'] }));
afterEach(() => jest.useRealTimers());

test('the images of placed products are fetched ahead, and another once its product is placed', async () => {
  const { server, me, fixture, planogram, files, products, syncAndWait } = await setUp(5);
  const unplaced = aPicturedProduct();
  server.seed({ products: [unplaced], attachments: [...products, unplaced].map(attachmentOf) });
  await syncAndWait();
  const ids = products.map(imageIdOf).sort();
  expect(files.ids().sort()).toEqual(ids);
  const listed = await me.database.read((sql) => PlanogramSummaries.of(me.database).select(sql, planogram.id, ''));
  expect(listed?.imageIds.sort()).toEqual(ids);

  await me.add('positions', aPosition({ fixtureId: fixture.id, productId: unplaced.id }));
  await syncAndWait();
  expect(files.has(imageIdOf(unplaced)!)).toBe(true);
});

test('a shelf’s photo starts no search for images', async () => {
  const { server, fixture, images, products, syncAndWait } = await setUp(1);
  await syncAndWait();
  const search = jest.spyOn(images.fetcher, 'fetchAhead');
  server.seed({
    attachments: [{ ...attachmentOf(products[0]), id: randomUUID(), parentType: 'fixture', parentId: fixture.id }],
  });
  await syncAndWait();
  expect(search).not.toHaveBeenCalled();

  server.seed({ attachments: products.map(attachmentOf) });
  await syncAndWait();
  expect(search).toHaveBeenCalledTimes(1);
});

test('images that nobody is looking at give way to a sync', async () => {
  const { server, me, download, files, images, products, syncAndWait } = await setUp(10);
  server.seed({ attachments: products.map(attachmentOf) });
  download.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
  await syncAndWait();
  const pull = me.api.delayNextReply('pull');
  void me.sync();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(files.ids()).toHaveLength(3);
  const shown = products.map((product) => imageIdOf(product)!).find((id) => !files.has(id))!;
  images.watch(shown, () => {});
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect([files.ids().length, files.has(shown)]).toEqual([4, true]);

  pull.release();
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(files.ids()).toHaveLength(10);
});

test('an image that its uploader has not sent costs no request, and shows when it comes', async () => {
  const { server, download, images, products, syncAndWait } = await setUp(1);
  const id = imageIdOf(products[0])!;
  const onChange = jest.fn();
  images.watch(id, onChange);
  await syncAndWait(10 * MINUTE);
  expect([download.mock.calls, images.uriOf(id)]).toEqual([[], null]);

  server.seed({ attachments: products.map(attachmentOf) });
  await syncAndWait();
  expect(images.uriOf(id)).toBe(`file://${id}.png`);
  expect([download.mock.calls.length, onChange.mock.calls.length]).toEqual([1, 1]);
});

test('a file that the server has lost is asked for once, however often the device syncs', async () => {
  const { server, download, products, syncAndWait } = await setUp(1);
  download.mockRejectedValue(errorForReply(404, null));
  server.seed({ attachments: products.map(attachmentOf) });
  for (let round = 0; round < 5; round++) {
    server.seed({ products: [aProduct()] });
    await syncAndWait(MINUTE);
  }
  expect(download).toHaveBeenCalledTimes(1);
});

test('a failing server is asked ever more seldom, and all images come once it is well', async () => {
  const { server, download, files, products, syncAndWait } = await setUp(100);
  download.mockRejectedValue(errorForReply(503, null));
  server.seed({ attachments: products.map(attachmentOf) });
  for (let minute = 0; minute < 10; minute++) await syncAndWait(MINUTE);
  expect(download.mock.calls.length).toBeLessThan(30);

  download.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(6 * MINUTE);
  expect(files.ids()).toHaveLength(100);
});
