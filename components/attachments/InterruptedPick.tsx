import { useInterruptedPick } from '@/hooks/attachments/use-attach';
import { useUploadSurroundings } from '@/hooks/attachments/use-upload-surroundings';

/** Draws nothing. It lives below the sign-in gate for as long as the session does. */
export function InterruptedPick(): null {
  useInterruptedPick();
  useUploadSurroundings();
  return null;
}
