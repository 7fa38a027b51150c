import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { decode, Parser } from 'saxen';

import { FileError } from '@/domain/sheets/faults';
import type { Pace } from '@/domain/sheets/pace';
import { orDamaged, unpackInPieces, type PackedFile } from '@/domain/sheets/zip';

export type Attributes = Partial<Record<string, string>>;

/** Elements are named without their prefix. Attributes are parsed when asked for, and their values are still escaped. */
export interface XmlListener {
  open?(name: string, attributes: () => Attributes, parent?: string): void;
  /** `text` is what stands right before the closing tag. */
  close?(name: string, text: string, parent?: string): void;
}

const BYTES_PER_PIECE = 32_000;

/** No spreadsheet comes near these. The parser would keep all of an unfinished text, and each open element. */
const MOST = { bytesBetweenTags: 1_000_000, depth: 100 };

/** The parser would cut these to 16 bits, which garbles an emoji. */
const LONG_REFERENCE = /&#(x[\da-f]{5,}|\d{5,});/gi;

/** A workbook also writes `_x000D_` for a character that XML cannot hold. */
export function unescaped(text: string): string {
  if (!/&|_x/.test(text)) return text;
  const whole = text.replace(LONG_REFERENCE, (_, code: string) => String.fromCodePoint(Number(`0${code}`)));
  return decode(whole).replace(/_x([\dA-Fa-f]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}

/** Parses a file as it is unpacked, so that it is never whole in memory. */
export async function readXml(file: PackedFile, listener: XmlListener, pace: Pace): Promise<void> {
  const path: string[] = [];
  let [text, done, lastTagAt] = ['', 0, 0];
  const parser = new Parser()
    .on('openTag', (tag, attributes) => {
      const name = tag.slice(tag.indexOf(':') + 1);
      listener.open?.(name, attributes, path[path.length - 1]);
      if (path.push(name) > MOST.depth) throw new FileError('damaged');
      text = '';
      lastTagAt = done;
    })
    .on('text', (more) => (text += unescaped(more)))
    .on('cdata', (more) => (text += more))
    .on('closeTag', () => {
      const name = path.pop() ?? '';
      listener.close?.(name, text, path[path.length - 1]);
    });

  const decoder = new TextDecoder();
  for (const bytes of unpackInPieces(file)) {
    for (let at = 0; at < bytes.length; at += BYTES_PER_PIECE) {
      await pace(done / file.size);
      const piece = bytes.subarray(at, at + BYTES_PER_PIECE);
      orDamaged(() => parser.write(decoder.decode(piece, { stream: true })));
      done += piece.length;
      if (done - lastTagAt > MOST.bytesBetweenTags) throw new FileError('damaged');
    }
  }
  orDamaged(() => parser.end());
}
