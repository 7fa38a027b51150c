import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import type { Attachment } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import { CallError } from '@/services/http/call-error';
import { openInSystemViewer, shareFile } from '@/services/media/downloads/system-viewer.adapter';
import type { MediaService } from '@/services/media/media.service';

function inWordsForUser(error: Error): Error {
  if (!(error instanceof CallError)) return error;
  if (error.kind === 'offline' || error.kind === 'timeout') return new Error(t('attachments.notDownloaded'));
  if (error.details.status === 410) return new Error(t('attachments.lost'));
  return error.details.status === 404 ? new Error(t('attachments.withdrawn')) : error;
}

async function uriOf(media: MediaService, id: string): Promise<string> {
  const uri = await media.resolve(id).catch((error: Error) => Promise.reject(inWordsForUser(error)));
  if (uri === null) throw new Error(t('attachments.failures.missing'));
  return uri;
}

interface Loaded {
  uri?: string;
  error?: Error;
}

/** The file's address on this device, once it is there. */
export function useFileUri(id: string): Loaded & { reload: () => void } {
  const { media } = useWorkspace();
  const [loaded, setLoaded] = useState<Loaded>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    uriOf(media, id).then(
      (uri) => isCurrent && setLoaded({ uri }),
      (error: Error) => isCurrent && setLoaded({ error }),
    );
    return () => void (isCurrent = false);
  }, [media, id, attempt]);

  function reload(): void {
    setLoaded({});
    setAttempt(attempt + 1);
  }

  return { ...loaded, reload };
}

/** Opens the share sheet on a phone, and saves the file in a browser. */
export function useFileSharing(attachment: Attachment): (uri: string) => void {
  // A second tap would remove the copy that the first one is sharing.
  const isSharing = useRef(false);
  return (uri) => {
    if (isSharing.current) return;
    isSharing.current = true;
    shareFile(uri, attachment)
      .catch(showFailure)
      .finally(() => (isSharing.current = false));
  };
}

/** Hands a file to the system's viewer, after downloading it if need be. */
export function useSystemViewer(attachment: Attachment): { isLoading: boolean; view: () => void } {
  const { media } = useWorkspace();
  const [isLoading, setIsLoading] = useState(false);

  function view(): void {
    if (isLoading) return;
    setIsLoading(true);
    uriOf(media, attachment.id)
      .finally(() => setIsLoading(false))
      .then((uri) => openInSystemViewer(uri, attachment))
      .catch(showFailure);
  }

  return { isLoading, view };
}
