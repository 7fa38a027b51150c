import { useCallback } from 'react';

import { openPictures, planPictures, type PicturePlan, type PictureSource, type SourceFile } from '@/domain/importing';
import type { Pace } from '@/domain/sheets';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { readerOf } from '@/services/importing/workspace-reader.service';

import { usePaced, type Paced } from './use-paced';

export function usePicturePlan(files: SourceFile[]): Paced<{ source: PictureSource; plan: PicturePlan }> {
  const workspace = useWorkspace();
  const work = useCallback(
    async (pace: Pace) => {
      const source = await openPictures(files);
      return { source, plan: await planPictures(source, readerOf(workspace), pace) };
    },
    [workspace, files],
  );
  return usePaced(work);
}
