import { groupBy } from '@/domain/group-by';
import { contentTypeOf } from '@/domain/media/content-type';
import {
  ATTACHMENT_TYPES,
  foldCase,
  gtinKey,
  imageIdOf,
  MAX_ATTACHMENT_BYTES,
  MEGABYTE,
  type Product,
} from '@/domain/rows';
import {
  checkFileSize,
  FileError,
  joinBytes,
  listZip,
  MOST_FILES,
  unpackInPieces,
  type Fault,
  type Pace,
} from '@/domain/sheets';
import type { WorkspaceReader } from '@/domain/workspace-reader';

import { emptyReport, type ImportReport } from './job';

const ZIP_MEGABYTES = { packed: 200, unpacked: 500 };

/** What systems and archivers leave in folders. */
const CLUTTER = /(^|\/)(\.|__MACOSX\/|(thumbs\.db|desktop\.ini)$)/i;

export interface SourceFile {
  /** With its folders, if it has any. */
  path: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Loose files, or those of a ZIP. Only one picture at a time is in memory. */
export interface PictureSource {
  sizes: ReadonlyMap<string, number>;
  each(paths: string[], pace: Pace, take: (path: string, bytes: Uint8Array) => Promise<void> | void): Promise<void>;
}

async function filesInZip(zip: SourceFile): Promise<SourceFile[]> {
  checkFileSize(zip.size, ZIP_MEGABYTES.packed);
  return [...listZip(await zip.read(), ZIP_MEGABYTES.unpacked)].map(([path, file]) => ({
    path,
    size: file.size,
    read: async () => joinBytes([...unpackInPieces(file)]),
  }));
}

export async function openPictures(given: SourceFile[]): Promise<PictureSource> {
  if (given.length > MOST_FILES) throw new FileError('tooManyFiles', { limit: MOST_FILES });
  const [first] = given;
  const files = given.length === 1 && first && /\.zip$/i.test(first.path) ? await filesInZip(first) : given;
  return {
    sizes: new Map(files.map(({ path, size }) => [path, size])),
    async each(paths, pace, take) {
      const wanted = new Set(paths);
      for (const [at, file] of files.entries()) {
        await pace(at / files.length);
        if (wanted.has(file.path)) await take(file.path, await file.read());
      }
    },
  };
}

export interface PlannedPicture {
  product: Product;
  /** What it is stored as. The name tells a later import that the product has this very picture. */
  fileName: string;
}

export interface PicturePlan {
  report: ImportReport;
  /** By path. */
  pictures: Map<string, PlannedPicture>;
}

function stemOf(path: string): string {
  return path.replace(/^.*[/\\]|\.[^./\\]*$/g, '').trim();
}

const SAMPLED_BYTES = 4096;

/** FNV-1a over bytes from all over the file. Any change to a compressed picture shifts most of them. */
function fingerprintOf(bytes: Uint8Array): string {
  let hash = 0x811c9dc5 ^ bytes.length;
  const stride = Math.ceil(bytes.length / SAMPLED_BYTES);
  for (let at = 0; at < bytes.length; at += stride) hash = Math.imul(hash ^ (bytes[at] ?? 0), 0x01000193);
  return (hash >>> 0).toString(16).padStart(8, '0');
}

/** The products that a file's name stands for: all of it, or else its start, as in "4021457613809_front". */
function productFinder(products: Product[]): (path: string) => Product[] {
  const skuKey = (sku: string): string => foldCase(sku).replace(/^0+(?=\d+$)/, '');
  const byCode = groupBy(products, ({ upc }) => gtinKey(upc));
  const bySku = groupBy(products, ({ sku }) => skuKey(sku));
  function named(name: string): Product[] | undefined {
    const alike = name ? bySku.get(skuKey(name)) : undefined;
    const exact = alike?.filter(({ sku }) => foldCase(sku) === foldCase(name));
    return (
      (/^\d{7,14}$/.test(name) ? byCode.get(gtinKey(name))?.slice(0, 1) : undefined) ?? (exact?.length ? exact : alike)
    );
  }
  return (path) => {
    const stem = stemOf(path);
    return named(stem) ?? named(stem.replace(/[\s_.(].*/, '')) ?? named(/^\d{8,14}(?=-)/.exec(stem)?.[0] ?? '') ?? [];
  };
}

/** Reads every picture that has a product, so that a damaged archive is refused before anything is saved. */
export async function planPictures(source: PictureSource, reader: WorkspaceReader, pace: Pace): Promise<PicturePlan> {
  const report = emptyReport();
  const refuse = (place: string, key: Fault['key'], values?: Fault['values']): void =>
    void report.refused.push({ place, fault: { key, values } });
  const find = productFinder(await reader.products());
  const matched = new Map<string, Product>();
  for (const [path, size] of source.sizes) {
    if (CLUTTER.test(path)) continue;
    const [product, second] = find(path);
    if (!product || second) refuse(path, product ? 'manyMatches' : 'noMatch');
    else if (size > MAX_ATTACHMENT_BYTES.image)
      refuse(path, 'pictureTooLarge', { limit: MAX_ATTACHMENT_BYTES.image / MEGABYTE });
    else matched.set(path, product);
  }

  const readable: (PlannedPicture & { path: string })[] = [];
  await source.each([...matched.keys()], pace, (path, bytes) => {
    const product = matched.get(path) as Product;
    const isPicture = ATTACHMENT_TYPES[contentTypeOf(bytes, '') ?? '']?.kind === 'image';
    if (isPicture) readable.push({ path, product, fileName: `${product.upc}-${fingerprintOf(bytes)}` });
    else refuse(path, 'notAPicture');
  });

  const storedNames = await reader.fileNames(readable.flatMap(({ product }) => imageIdOf(product) ?? []));
  const pictures = new Map<string, PlannedPicture>();
  // Of a product's pictures, the one with the plainest name is its front.
  readable.sort(
    (one, other) => stemOf(one.path).length - stemOf(other.path).length || (one.path < other.path ? -1 : 1),
  );
  for (const [first, ...others] of groupBy(readable, ({ product }) => product).values()) {
    if (!first) continue;
    for (const { path } of others) refuse(path, 'secondPicture', { name: first.path });
    const isSame = storedNames.get(imageIdOf(first.product) ?? '')?.startsWith(first.fileName);
    report[isSame ? 'unchanged' : first.product.imageUrl ? 'updated' : 'added']++;
    if (!isSame) pictures.set(first.path, first);
  }
  return { report, pictures };
}

/** Hands each planned picture to `store`, which answers false if it cannot be read. Resolves with what came of it. */
export async function savePictures(
  source: PictureSource,
  { report: planned, pictures }: PicturePlan,
  store: (picture: PlannedPicture, bytes: Uint8Array) => Promise<boolean>,
  pace: Pace,
): Promise<ImportReport> {
  const report = { ...planned, refused: [...planned.refused] };
  await source.each([...pictures.keys()], pace, async (path, bytes) => {
    const picture = pictures.get(path) as PlannedPicture;
    if (await store(picture, bytes)) return;
    report[picture.product.imageUrl ? 'updated' : 'added']--;
    report.refused.push({ place: path, fault: { key: 'notAPicture' } });
  });
  return report;
}
