import { useCallback, useEffect, useState } from 'react';

import type { Attachment } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';

interface RemotePhoto {
  /** Null if it could not be fetched. */
  uri: string | null | undefined;
  /** Resolves once the copy is on the device, or has failed to come. A copy with no row here is soon freed again. */
  fetch: () => Promise<void>;
}

/** A photo whose store the device need not keep. */
export function useRemotePhoto(given: Attachment): RemotePhoto {
  const { files } = useWorkspace().media;
  // Every reply brings the row anew, but a file never changes.
  const [attachment] = useState(given);
  const [uri, setUri] = useState<RemotePhoto['uri']>();
  const fetch = useCallback(
    () =>
      files
        .download(attachment)
        .then(() => files.uriOf(attachment.id))
        .then(setUri, () => setUri(null)),
    [files, attachment],
  );
  useEffect(() => void fetch(), [fetch]);
  return { uri, fetch };
}
