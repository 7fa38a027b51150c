import { useRouter } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';

import { sayNotSaved } from '@/hooks/editor/say-not-saved';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { ResetRefused, startReset, type StartedReset } from '@/services/visits/reset.service';

function sayWhyNot(error: Error): void {
  if (error instanceof ResetRefused) showToast({ kind: 'error', text: t(`visits.refusals.${error.reason}`) });
  else sayNotSaved(error);
}

/** Starts or resumes the user's reset of an assignment, and opens the editor. */
export function useStartReset(): { start: (assignmentId: string) => void; isStarting: boolean } {
  const workspace = useWorkspace();
  const router = useRouter();
  const [isStarting, setIsStarting] = useState(false);

  function open({ planogramId, leftOut }: StartedReset): void {
    router.navigate(`/planograms/${planogramId}`);
    const [first] = leftOut;
    if (first) showToast({ text: t('visits.leftOut', { name: first.name, count: leftOut.length }) });
  }

  function start(assignmentId: string): void {
    setIsStarting(true);
    void startReset(workspace, assignmentId)
      .then(open, sayWhyNot)
      .finally(() => setIsStarting(false));
  }

  return { start, isStarting };
}
