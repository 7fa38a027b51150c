import { useInterruptedPick } from '@/hooks/attachments/use-attach';

/** Draws nothing. It lives below the sign-in gate for as long as the session does. */
export function InterruptedPick(): null {
  useInterruptedPick();
  return null;
}
