import { useEffect, useState } from 'react';

import { dayOf } from '@/domain/publishing';
import { useWorkspace } from '@/hooks/session/use-workspace';

const CHECK_EVERY_MS = 60_000;

/** Today by the server's clock, as a due date is written. It turns at midnight under a screen that stays open. */
export function useToday(): string {
  const { database } = useWorkspace();
  const [today, setToday] = useState(() => dayOf(database.serverNow()));
  useEffect(() => {
    const timer = setInterval(() => setToday(dayOf(database.serverNow())), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [database]);
  return today;
}
