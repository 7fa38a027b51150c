import { useState } from 'react';

import { pickCatalogueFile, type CatalogueFile } from '@/services/catalogue/catalogue-file.service';

export type { CatalogueFile };

interface FileState {
  file?: CatalogueFile;
  reading?: boolean;
  error?: Error;
}

/** Cancelling the picker keeps the file that was chosen before. */
export function useCatalogueFile(): FileState & { choose: () => void } {
  const [state, setState] = useState<FileState>({});

  function choose(): void {
    pickCatalogueFile(() => setState({ reading: true })).then(
      (file) => file && setState({ file }),
      (error: Error) => setState({ error }),
    );
  }

  return { ...state, choose };
}
