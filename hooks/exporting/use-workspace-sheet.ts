import { exportSheet, type ExportKind, type ExportScope } from '@/domain/exporting';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import { exportReaderOf } from '@/services/exporting/export-reader.service';
import { createSyncApi } from '@/services/http/sync-api.service';

import type { SheetMaker } from './use-sheet-export';

/** The products, stores or positions, this device's unsent edits included. */
export function useWorkspaceSheet(kind: ExportKind, scope: ExportScope): SheetMaker {
  const workspace = useWorkspace();
  const units = useUnits();
  return exportSheet({ ...scope, kind, units, reader: exportReaderOf(workspace, createSyncApi(workspace.http)) });
}
