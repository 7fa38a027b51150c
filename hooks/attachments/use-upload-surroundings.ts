import { useEffect } from 'react';

import { useWorkspace } from '@/hooks/session/use-workspace';
import { watchSurroundings } from '@/services/media/uploads/surroundings.adapter';

export function useUploadSurroundings(): void {
  const { media } = useWorkspace();
  useEffect(() => watchSurroundings(media), [media]);
}
