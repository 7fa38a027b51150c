import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import { useWorkspace } from '@/hooks/session/use-workspace';
import { ask } from '@/hooks/ui/use-question';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';
import { pickFilesFor, resumeInterruptedPick } from '@/services/media/interrupted-pick.service';
import { NotQueuedError } from '@/services/media/media-errors';
import type { MediaService } from '@/services/media/media.service';
import type { Parent, PickedFile } from '@/services/media/media.types';
import { CameraDeniedError, type FileSource } from '@/services/media/pickers.adapter';
import { saveElsewhere } from '@/services/media/system-viewer.adapter';

import { refusalText } from './file-texts';

export type { FileSource };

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

/** Resolves with whether another app was given the file, and so may still be reading it. */
async function offerCopy(file: PickedFile, problem: string): Promise<boolean> {
  const agreed = await ask({
    title: t('attachments.onlyCopy.title'),
    message: t('attachments.onlyCopy.message', { problem }),
    confirmLabel: t('attachments.onlyCopy.save'),
    cancelLabel: t('attachments.onlyCopy.discard'),
  });
  if (agreed) await saveElsewhere(file).catch(showFailure);
  return agreed;
}

/** A refused file does not stop the others. The camera keeps no copy of what it hands over. */
async function attachAll(
  media: MediaService,
  parent: Parent,
  files: PickedFile[],
  mayBeFromCamera: boolean,
): Promise<string[]> {
  const problems: string[] = [];
  for (const file of files) {
    try {
      await media.attach(parent, file);
    } catch (error) {
      const problem = refusalText(file.name, error as Error);
      problems.push(problem);
      const isOnlyCopy = mayBeFromCamera && !(error instanceof NotQueuedError);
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
  const { media, storageName } = useWorkspace();
  const [outcome, setOutcome] = useState(FINE);
  const [savingFrom, setSavingFrom] = useState<FileSource | null>(null);
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function pickAndAttach(source: FileSource): Promise<Outcome> {
    const files = await pickFilesFor(storageName, parent, source);
    setSavingFrom(source);
    return { ...FINE, problems: await attachAll(media, parent, files, source === 'photo' || source === 'video') };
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

async function attachInterruptedPick(media: MediaService, storageName: string): Promise<void> {
  const pick = await resumeInterruptedPick(storageName);
  if (!pick?.files.length) return;
  const problems = await attachAll(media, pick.parent, pick.files, true);
  if (problems.length > 0) showToast({ kind: 'error', text: problems.join('\n') });
  else showToast({ text: t('attachments.recovered', { count: pick.files.length }) });
}

/** Attaches the photo that was being taken when the system ended the app. */
export function useInterruptedPick(): void {
  const { media, storageName } = useWorkspace();
  useEffect(() => void attachInterruptedPick(media, storageName).catch(showFailure), [media, storageName]);
}
