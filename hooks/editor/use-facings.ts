import { useEffect, useRef } from 'react';

import { setFacings, type FacingsField } from '@/domain/editing';
import { findPosition, fitOf, type Fit, type PositionLayout, type PositionPlace } from '@/domain/layout';
import { MAX_FACINGS } from '@/domain/rows';
import type { EditorState } from '@/services/editor/editor.state';
import { playHaptic } from '@/services/editor/haptics.adapter';
import type { Edit } from '@/services/editor/plan-session.service';

import { editorState, selectedPlace } from './use-editor';
import { useEdits } from './use-edits';

const REPEAT_MS = 110;

export const selectedItem = (state: EditorState): PositionLayout | undefined => selectedPlace(state)?.position;

export function selectedFit(state: EditorState): Fit | null {
  const { fixture, position } = selectedPlace(state) ?? {};
  return fixture && position ? fitOf(fixture, position) : null;
}

type Step = 1 | -1;

export interface FacingsControls {
  step: (by: Step) => void;
  /** Repeats the step until `release`, as one undo step and one change. */
  hold: (by: Step) => void;
  release: () => void;
}

/** Read at each tap and never from the last render, so that no tap is lost however fast they come. */
function selectedPosition(): PositionPlace | null {
  const { plan, selection } = editorState();
  return plan && selection && findPosition(plan, selection.id);
}

/** For `useEditor`. 0 while no position is selected. */
export function selectedCount(state: EditorState, field: FacingsField): number {
  return selectedPlace(state)?.position?.position[field] ?? 0;
}

/** The edit that changes the count by one, or null at the end of its range. */
function oneStep({ position: { position } }: PositionPlace, field: FacingsField, by: Step): Edit | null {
  const count = position[field] + by;
  return count < 1 || count > MAX_FACINGS[field] ? null : (plan) => setFacings(plan, position.id, { [field]: count });
}

function feel(before: PositionPlace): void {
  const crossed = before.fixture.overflow === 0 && (selectedPosition()?.fixture.overflow ?? 0) > 0;
  playHaptic(crossed ? 'overflow' : 'tick');
}

/** Changes one count of the selected position. */
export function useFacings(field: FacingsField): FacingsControls {
  const edits = useEdits();
  const stopHolding = useRef<() => void>(null);

  function release(): void {
    stopHolding.current?.();
  }

  function step(by: Step): void {
    release();
    const place = selectedPosition();
    const edit = place && oneStep(place, field, by);
    if (edit && edits.run(edit)) feel(place);
  }

  function hold(by: Step): void {
    release();
    const heldId = editorState().selection?.id;
    const timer = setInterval(() => repeat(heldId, by), REPEAT_MS);
    stopHolding.current = () => {
      stopHolding.current = null;
      clearInterval(timer);
      edits.endPreview(true);
    };
    repeat(heldId, by);
  }

  function repeat(heldId: string | undefined, by: Step): void {
    const place = selectedPosition();
    const { plan } = editorState();
    const edit = place && place.position.position.id === heldId && oneStep(place, field, by);
    if (!edit || !plan) return release();
    // Tried first, since a refused preview would take back the steps that did fit.
    const tried = edit(plan);
    const result = tried.ok ? edits.preview(edit) : tried;
    if (result?.ok) return feel(place);
    release();
    edits.report(result);
  }

  useEffect(() => () => stopHolding.current?.(), []);
  return { step, hold, release };
}
