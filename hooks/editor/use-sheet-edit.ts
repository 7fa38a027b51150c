import { useState } from 'react';

import { closeSheet } from './use-editor';
import { useEdits, type PlanEdit } from './use-edits';

/** For a sheet of choices: an edit closes it, and a refusal leaves it open to say why. */
export function useSheetEdit(close: () => void = closeSheet): {
  refusal: string | null;
  attempt: (edit: PlanEdit) => void;
} {
  const edits = useEdits();
  const [refusal, setRefusal] = useState<string | null>(null);

  function attempt(edit: PlanEdit): void {
    try {
      edits.submit(edit);
      close();
    } catch (error) {
      setRefusal((error as Error).message);
    }
  }

  return { refusal, attempt };
}
