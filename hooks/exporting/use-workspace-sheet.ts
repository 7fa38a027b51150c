import { exportSheet, type ExportKind, type ExportScope } from '@/domain/exporting';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import { readerOf } from '@/services/importing/workspace-reader.service';

import type { SheetMaker } from './use-sheet-export';

/** The products, stores or positions as this device has them, unsent edits included. */
export function useWorkspaceSheet(kind: ExportKind, scope: ExportScope): SheetMaker {
  const workspace = useWorkspace();
  const units = useUnits();
  return (format, pace) => exportSheet({ ...scope, kind, format, units, reader: readerOf(workspace) }, pace);
}
