import type { ReactElement } from 'react';

import { DifferenceMarks, type DifferenceMarksProps } from '@/components/differences/DifferenceMarks';
import { useEditor } from '@/hooks/editor/use-editor';
import { useVisit } from '@/hooks/visits/use-visit';

/** Marks in the drawing the step that the dock shows, and the differences while they are switched on. */
export function VisitOverlay({ scale, nearby }: Pick<DifferenceMarksProps, 'scale' | 'nearby'>): ReactElement {
  const index = useEditor((state) => state.step);
  const isShown = useEditor((state) => state.showsDifferences);
  const step = useVisit(({ steps }) => (index === null ? undefined : steps[index]));
  const differences = useVisit((state) => (isShown ? state.differences : null));
  return (
    <>
      {differences && <DifferenceMarks differences={differences} scale={scale} nearby={nearby} />}
      {step && <DifferenceMarks differences={[step]} scale={scale} />}
    </>
  );
}
