import { t } from 'i18next';
import { useEffect, useState } from 'react';

import type { Attachment } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { showFailure } from '@/hooks/ui/use-shown-toast';
import { CallError } from '@/services/http/call-error';
import { openInSystemViewer } from '@/services/media/downloads/system-viewer.adapter';
import type { MediaService } from '@/services/media/media.service';

/** Rejects with words for the user. */
async function uriOf(media: MediaService, id: string): Promise<string> {
  const uri = await media.resolve(id).catch((error: Error) => {
    const isUnreachable = error instanceof CallError && (error.kind === 'offline' || error.kind === 'timeout');
    throw isUnreachable ? new Error(t('attachments.notDownloaded')) : error;
  });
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
