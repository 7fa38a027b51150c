import { z } from 'zod';

import { id } from '@/domain/rows/values';

/** As many ids as fit in a small request. */
export const MOST_FILES_CHECKED = 300;

export const lostFilesRequest = z.object({ ids: z.array(id).max(MOST_FILES_CHECKED) });

export interface LostFilesReply {
  lost: string[];
}
