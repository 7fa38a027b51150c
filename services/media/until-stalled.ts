import { CallError } from '@/services/http/call-error';

import { NoRoomError } from './media-errors';
import type { Transfer } from './media.types';

/** Runs a transfer until it ends or stands still for `stallMs`. Rejects with a `CallError` or a `NoRoomError`. */
export async function untilStalled<Result>(
  { signal, onProgress }: Transfer,
  stallMs: number,
  start: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, stallMs);
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    return await start({
      signal: controller.signal,
      onProgress(bytes) {
        if (controller.signal.aborted) return;
        clearTimeout(timer);
        timer = setTimeout(abort, stallMs);
        onProgress(bytes);
      },
    });
  } catch (error) {
    if (error instanceof NoRoomError) throw error;
    throw new CallError(controller.signal.aborted && !signal.aborted ? 'timeout' : 'offline');
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    abort();
  }
}
