import { Fragment, type ReactElement } from 'react';

import { AnalysisSheet } from '@/components/analysis/AnalysisSheet';
import { ActionsSheet } from '@/components/editor-sheets/ActionsSheet';
import { AddFixtureSheet } from '@/components/editor-sheets/AddFixtureSheet';
import { DetailsSheet } from '@/components/editor-sheets/DetailsSheet';
import { ReplaceProductSheet } from '@/components/editor-sheets/ReplaceProductSheet';
import { HighlightSheet } from '@/components/highlights/HighlightSheet';
import { HistorySheet } from '@/components/history/HistorySheet';
import { PdfSheet } from '@/components/pdf/PdfSheet';
import { NoteSheet } from '@/components/visits/NoteSheet';
import { StepsSheet } from '@/components/visits/StepsSheet';
import { closeSheet, useEditor, type SheetName } from '@/hooks/editor/use-editor';
import { useUnits } from '@/hooks/settings/use-units';

import { CountSheet } from './dock/CountSheet';
import { PositionSheet } from './dock/PositionSheet';
import { TurnSheet } from './dock/TurnSheet';
import { EditorMenu } from './EditorMenu';

function OpenPlanPdf(): ReactElement | null {
  const plan = useEditor((state) => state.plan);
  return plan && <PdfSheet plan={plan} onClose={closeSheet} />;
}

/** Each reads the plan and the selection itself, and calls `closeSheet`. */
const SHEETS: Partial<Record<SheetName, ReactElement>> = {
  addFixture: <AddFixtureSheet />,
  replace: <ReplaceProductSheet />,
  turn: <TurnSheet />,
  actions: <ActionsSheet />,
  details: <DetailsSheet />,
  menu: <EditorMenu />,
  position: <PositionSheet />,
  highlight: <HighlightSheet />,
  analysis: <AnalysisSheet />,
  history: <HistorySheet />,
  pdf: <OpenPlanPdf />,
  count: <CountSheet />,
  steps: <StepsSheet />,
  visitNote: <NoteSheet />,
};

/** These hold nothing typed, so they can be drawn anew when the units change. */
const REPORTS: SheetName[] = ['analysis', 'history', 'position', 'steps'];

export function EditorSheets(): ReactElement | null {
  const name = useEditor((state) => state.sheet);
  const units = useUnits();
  return name && <Fragment key={REPORTS.includes(name) ? units : null}>{SHEETS[name]}</Fragment>;
}
