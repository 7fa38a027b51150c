import type { ReactElement } from 'react';

import { PdfSheet } from '@/components/pdf/PdfSheet';
import { closeSheet, useEditor, type SheetName } from '@/hooks/editor/use-editor';

import { CountSheet } from './dock/CountSheet';
import { PositionSheet } from './dock/PositionSheet';
import { EditorMenu } from './EditorMenu';

function OpenPlanPdf(): ReactElement | null {
  const plan = useEditor((state) => state.plan);
  return plan && <PdfSheet plan={plan} onClose={closeSheet} />;
}

/** Each reads the plan and the selection itself, and calls `closeSheet`. */
const SHEETS: Partial<Record<SheetName, ReactElement>> = {
  menu: <EditorMenu />,
  position: <PositionSheet />,
  pdf: <OpenPlanPdf />,
  count: <CountSheet />,
};

export function EditorSheets(): ReactElement | null {
  const name = useEditor((state) => state.sheet);
  return name && (SHEETS[name] ?? null);
}
