import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueTable, ImportOptions, ImportReport } from '@/domain/importing';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { runImport } from '@/services/catalogue/import.service';

interface RunState {
  /** From 0 to 1, while the import runs. */
  progress?: number;
  report?: ImportReport;
  error?: Error;
}

/** An import goes on if the user leaves its screen, so a toast tells how it ended. */
export function useImportRun(): RunState & { start: (table: CatalogueTable, options: ImportOptions) => void } {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const [state, setState] = useState<RunState>({});

  function start(table: CatalogueTable, options: ImportOptions): void {
    setState({ progress: 0 });
    runImport({ database, table, options }, (progress) => setState({ progress })).then(
      (report) => {
        setState({ report });
        showToast({ text: t('importing.imported', { count: report.added + report.updated }) });
      },
      (error: Error) => {
        setState({ error });
        showToast({ kind: 'error', text: t('importing.stopped', { reason: error.message }) });
      },
    );
  }

  return { ...state, start };
}
