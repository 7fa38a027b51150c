import { useEffect, useState } from 'react';

import { missingStorage, type StorageNeed } from '@/services/database/storage-support.adapter';

/** Empty until the browser has answered, so that a start never waits for it. */
export function useMissingStorage(): StorageNeed[] {
  const [missing, setMissing] = useState<StorageNeed[]>([]);
  useEffect(() => {
    void missingStorage().then((needs) => needs.length > 0 && setMissing(needs));
  }, []);
  return missing;
}
