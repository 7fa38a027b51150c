import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '@/hooks/session/use-workspace';
import { askForAnswer } from '@/hooks/ui/use-question';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';
import { saveElsewhere } from '@/services/media/downloads/system-viewer.adapter';
import { NotQueuedError } from '@/services/media/media-errors';
import type { Parent, PickedFile } from '@/services/media/media.types';
import { pickAndStore, resumeInterruptedPick, type FilePick } from '@/services/media/picking/interrupted-pick.service';
import { CameraDeniedError, isCamera, type FileSource } from '@/services/media/picking/pickers.adapter';
import { noteFile } from '@/services/visits/findings.service';
import type { Workspace } from '@/services/workspace/workspace.service';

import { refusalText } from './file-texts';

interface Outcome {
  cameraDenied: boolean;
  /** One line for each file of the last pick that was not attached. */
  problems: string[];
}

interface Attaching extends Outcome {
  /** Set from the moment that the picker closes until its files are on disk. */
  savingFrom: FileSource | null;
  attachFrom: (source: FileSource) => void;
}

const FINE: Outcome = { cameraDenied: false, problems: [] };

/**
 * Asks until the user lets the file go, since a share sheet does not tell whether it was cancelled.
 * Resolves with whether another app may have been given the file, and so may still be reading it.
 */
async function offerCopy(file: PickedFile, problem: string): Promise<boolean> {
  for (let wasShared = false; ;) {
    const answer = await askForAnswer({
      title: t('attachments.onlyCopy.title'),
      message: wasShared ? t('attachments.onlyCopy.check') : t('attachments.onlyCopy.message', { problem }),
      confirmLabel: t('attachments.onlyCopy.save'),
      cancelLabel: t(wasShared ? 'attachments.onlyCopy.done' : 'attachments.onlyCopy.discard'),
    });
    if (answer === 'cancel') return wasShared;
    if (answer === 'confirm') {
      wasShared = true;
      await saveElsewhere(file).catch(showFailure);
    }
  }
}

/** A refused file does not stop the others. The camera keeps no copy of what it hands over. */
async function attachAll({ media, database }: Workspace, { parent, source, files }: FilePick): Promise<string[]> {
  const problems: string[] = [];
  for (const file of files) {
    try {
      await noteFile(database, await media.attach(parent, file)).catch(showFailure);
    } catch (error) {
      const problem = refusalText(file.name, error as Error);
      problems.push(problem);
      const isOnlyCopy = isCamera(source) && !(error instanceof NotQueuedError);
      if (isOnlyCopy && (await offerCopy(file, problem))) continue;
    }
    media.folder.release(file);
  }
  return problems;
}

function outcomeOf(error: Error): Outcome {
  if (error instanceof CameraDeniedError) return { ...FINE, cameraDenied: true };
  return { ...FINE, problems: [t('attachments.pickFailed', { reason: error.message })] };
}

export function useAttach(parent: Parent): Attaching {
  const workspace = useWorkspace();
  const [outcome, setOutcome] = useState(FINE);
  const [savingFrom, setSavingFrom] = useState<FileSource | null>(null);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function pickAndAttach(source: FileSource): Promise<Outcome> {
    const problems = await pickAndStore(workspace.storageName, { parent, source }, (pick) => {
      setSavingFrom(source);
      return attachAll(workspace, pick);
    });
    return { ...FINE, problems };
  }

  function show(next: Outcome): void {
    setSavingFrom(null);
    setOutcome(next);
    // The sheet may have closed while a large file was being saved.
    if (!isShown.current && next.problems.length > 0) showToast({ kind: 'error', text: next.problems.join('\n') });
  }

  function attachFrom(source: FileSource): void {
    setOutcome(FINE);
    void pickAndAttach(source).catch(outcomeOf).then(show);
  }

  return { ...outcome, savingFrom, attachFrom };
}

function attachInterruptedPick(workspace: Workspace): Promise<void> {
  return resumeInterruptedPick(workspace.storageName, async (pick) => {
    const problems = await attachAll(workspace, pick);
    if (problems.length > 0) showToast({ kind: 'error', text: problems.join('\n') });
    else showToast({ text: t('attachments.recovered', { count: pick.files.length }) });
  });
}

/** Attaches the photo that was being taken when the system ended the app. */
export function useInterruptedPick(): void {
  const workspace = useWorkspace();
  useEffect(() => void attachInterruptedPick(workspace).catch(showFailure), [workspace]);
}
