import { useState } from 'react';

import type { SourceFile } from '@/domain/importing';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { pickSourceFiles, type FileChoice } from '@/services/importing/source-files.adapter';

interface SourceFiles {
  files: SourceFile[];
  /** Counts the picks, so that each can start afresh. */
  pick: number;
  choose: (choice: FileChoice) => void;
}

/** Cancelling the picker keeps the files that were chosen before. */
export function useSourceFiles(): SourceFiles {
  const [picked, setPicked] = useState({ files: [] as SourceFile[], pick: 0 });

  function choose(choice: FileChoice): void {
    pickSourceFiles(choice).then(
      (files) => files.length > 0 && setPicked(({ pick }) => ({ files, pick: pick + 1 })),
      ({ message }: Error) => showToast({ kind: 'error', text: message }),
    );
  }

  return { ...picked, choose };
}
