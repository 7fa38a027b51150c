import { useEffect, useRef, useState } from 'react';

import { dragEdit, type Drag, type Edge } from '@/domain/editing';
import { boxInPlan, type Box, type Point } from '@/domain/layout';
import { useUnits } from '@/hooks/settings/use-units';
import { playHaptic } from '@/services/editor/haptics.adapter';

import { editorState, selectedPlace } from './use-editor';
import { useEdits } from './use-edits';

export interface Dragging {
  /** Where the moved item stood, for the ghost that follows the finger. Null while nothing is being moved. */
  ghost: { box: Box; refused: boolean } | null;
  isUnderWay: boolean;
  begin: (edge: Edge | null) => void;
  move: (by: Point) => void;
  end: (keep: boolean) => void;
}

/** Drags the selected item. The plan previews where it would land, and letting go makes that one edit. */
export function useDrag(): Dragging {
  const edits = useEdits();
  const units = useUnits();
  const [isUnderWay, setIsUnderWay] = useState(false);
  const drag = useRef<Drag>(null);
  const awaitsFrame = useRef(false);
  const [ghost, setGhost] = useState<Dragging['ghost']>(null);

  function begin(edge: Edge | null): void {
    const { selection: item } = editorState();
    const place = selectedPlace(editorState());
    if (!item || !place) return;
    const box = boxInPlan(place);
    drag.current = { item, edge, box, by: { x: 0, y: 0 }, units };
    setIsUnderWay(true);
    playHaptic('tick');
    if (!edge) setGhost({ box, refused: false });
  }

  function preview(): void {
    awaitsFrame.current = false;
    const now = drag.current;
    if (!now) return;
    const refused = !edits.preview((plan) => dragEdit(plan, now))?.ok;
    setGhost((shown) => (shown && shown.refused !== refused ? { ...shown, refused } : shown));
  }

  function move(by: Point): void {
    if (!drag.current) return;
    drag.current = { ...drag.current, by };
    // Once a frame, so that a busy phone skips to where the finger is.
    if (!awaitsFrame.current) requestAnimationFrame(preview);
    awaitsFrame.current = true;
  }

  function end(keep: boolean): void {
    if (!drag.current) return;
    preview();
    drag.current = null;
    setGhost(null);
    setIsUnderWay(false);
    edits.endPreview(keep);
  }

  useEffect(() => () => void (drag.current = null), []);
  return { ghost, isUnderWay, begin, move, end };
}
