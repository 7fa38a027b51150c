import { useEffect, useState } from 'react';

import type { CatalogueTable, ImportOptions } from '@/domain/importing';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { previewImport, type ImportPreview } from '@/services/catalogue/import.service';

export type { ImportPreview };

interface Outcome {
  preview?: ImportPreview;
  error?: Error;
}

/** What importing `table` would do. It has neither a preview nor an error while it works that out. */
export function useImportPreview(table: CatalogueTable, options: ImportOptions): Outcome {
  const { database } = useWorkspace();
  const [last, setLast] = useState<{ table: CatalogueTable; options: ImportOptions; outcome: Outcome }>();

  useEffect(() => {
    const controller = new AbortController();
    const settle = (outcome: Outcome): void => {
      if (!controller.signal.aborted) setLast({ table, options, outcome });
    };
    previewImport({ database, table, options }, controller.signal).then(
      (preview) => settle({ preview }),
      (error: Error) => settle({ error }),
    );
    return () => controller.abort();
  }, [database, table, options]);

  return last?.table === table && last.options === options ? last.outcome : {};
}
