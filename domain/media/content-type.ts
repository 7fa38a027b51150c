import { ATTACHMENT_TYPES } from '@/domain/rows';

/** Enough of a file's start to tell its type. */
export const HEAD_BYTES = 12;

/** Stands for the whole family that phone cameras write and most viewers cannot open. */
export const HEIC = 'image/heic';

const ZIP = /^PK\x03\x04/;

/** The first match wins: still images, QuickTime and 3GP all share MP4's `ftyp` box. */
const SIGNATURES: [RegExp, string][] = [
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^\x89PNG/, 'image/png'],
  [/^GIF8/, 'image/gif'],
  [/^RIFF.{4}WEBP/s, 'image/webp'],
  [/^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1|avi[fs])/s, HEIC],
  [/^.{4}(ftypqt|moov|mdat|wide|free)/s, 'video/quicktime'],
  [/^.{4}ftyp3g/s, 'video/3gpp'],
  [/^.{4}ftyp(?!M4[ABP])/s, 'video/mp4'],
  [/^\x1aE\xdf\xa3/, 'video/webm'],
  [/^%PDF/, 'application/pdf'],
];

/** DOCX and XLSX are both ZIP archives, so the name tells them apart. The server looks inside. */
function officeTypeOf(fileName: string): string | null {
  const name = fileName.toLowerCase();
  const found = Object.entries(ATTACHMENT_TYPES).find(
    ([mime, { extension }]) => mime.includes('officedocument') && name.endsWith(`.${extension}`),
  );
  return found?.[0] ?? null;
}

/** Goes by the content, since a gallery can hand out a HEIC file named `.jpeg`. Null for any other type. */
export function contentTypeOf(head: Uint8Array, fileName: string): string | null {
  const start = String.fromCharCode(...head.subarray(0, HEAD_BYTES));
  if (ZIP.test(start)) return officeTypeOf(fileName);
  return SIGNATURES.find(([signature]) => signature.test(start))?.[1] ?? null;
}
