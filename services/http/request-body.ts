import { Gzip, strToU8 } from 'fflate';

/** Below this, compressing saves a packet or two at most. */
const COMPRESS_FROM_CHARACTERS = 4096;
const SLICE_BYTES = 16 * 1024;
const MOST_MS_WITHOUT_PAUSE = 8;

export interface RequestBody {
  data?: string | ArrayBuffer;
  /** Of a text, its characters. */
  size: number;
  headers: Record<string, string>;
}

function joined(parts: Uint8Array[]): ArrayBuffer {
  const whole = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole.buffer;
}

/** A phone has no worker to do this in, so it pauses for the screen. */
async function gzipped(bytes: Uint8Array): Promise<ArrayBuffer> {
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1 }, (part) => parts.push(part));
  let pausedAt = performance.now();
  for (let from = 0; from < bytes.length; from += SLICE_BYTES) {
    gzip.push(bytes.subarray(from, from + SLICE_BYTES), from + SLICE_BYTES >= bytes.length);
    if (performance.now() - pausedAt < MOST_MS_WITHOUT_PAUSE) continue;
    await new Promise((resolve) => setTimeout(resolve));
    pausedAt = performance.now();
  }
  return joined(parts);
}

export async function encodeBody(body: object | undefined, mayCompress = false): Promise<RequestBody> {
  if (!body) return { size: 0, headers: {} };
  const json = JSON.stringify(body);
  const headers = { 'Content-Type': 'application/json' };
  if (!mayCompress || json.length < COMPRESS_FROM_CHARACTERS) return { data: json, size: json.length, headers };
  // React Native on iOS gzips a body with this header itself, unless it is gzipped already.
  const data = await gzipped(strToU8(json));
  return { data, size: data.byteLength, headers: { ...headers, 'Content-Encoding': 'gzip' } };
}
