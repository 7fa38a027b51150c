import { DecodeUTF8, deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';

import { differencesSchema, type Difference } from '@/domain/compare';
import { jsonText } from '@/domain/rows/values';

/*
 * A visit stores its steps and its differences as JSON lists. Two large plans can differ by more than a field holds.
 * The list then ends early, and its last entry has all that follows as `rest`: JSON, deflated, in Base64.
 */

const PLAIN_IN_LONG_LIST = 1000;

/** Three differences for each position of a full planogram take half of this. */
const MOST_UNPACKED_CHARACTERS = 48_000_000;

/** Deflate packs up to a thousand to one, so this bounds what one piece can become. */
const BYTES_PER_PIECE = 4096;

function pack(json: string): string {
  return btoa(strFromU8(deflateSync(strToU8(json), { level: 1 }), true));
}

function unpack(packed: string): string {
  const bytes = strToU8(atob(packed), true);
  let json = '';
  const decoder = new DecodeUTF8((text) => (json += text));
  const inflater = new Inflate((piece, isLast) => decoder.push(piece, isLast));
  for (let at = 0; at < bytes.length; at += BYTES_PER_PIECE) {
    inflater.push(bytes.subarray(at, at + BYTES_PER_PIECE), at + BYTES_PER_PIECE >= bytes.length);
    if (json.length > MOST_UNPACKED_CHARACTERS) throw new RangeError('No two plans differ this much.');
  }
  return json;
}

export function writeDifferences(differences: readonly Difference[]): string {
  const whole = JSON.stringify(differences);
  if (jsonText.safeParse(whole).success) return whole;
  const plain: object[] = differences.slice(0, PLAIN_IN_LONG_LIST);
  const rest = pack(JSON.stringify(differences.slice(PLAIN_IN_LONG_LIST)));
  return JSON.stringify([...plain.slice(0, -1), { ...plain.at(-1), rest }]);
}

/** Null if the text is damaged. */
export function readDifferences(text: string): Difference[] | null {
  try {
    const plain = JSON.parse(text) as { rest?: string }[];
    const rest = plain.at(-1)?.rest;
    return differencesSchema.parse(rest ? plain.concat(JSON.parse(unpack(rest)) as object[]) : plain);
  } catch {
    return null;
  }
}
