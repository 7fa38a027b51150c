import { useEffect, useState } from 'react';

import type { Pace } from '@/domain/sheets';
import { screenPace } from '@/services/importing/screen-pace';

/** It has neither a result nor an error while the work goes on. */
export interface Paced<Result> {
  percent?: number;
  result?: Result;
  error?: Error;
}

/** Does long work that saves nothing, without holding up the screen. Another `work` ends it and starts anew. */
export function usePaced<Result>(work: (pace: Pace) => Promise<Result>): Paced<Result> {
  const [last, setLast] = useState<{ work: unknown; state: Paced<Result> }>();

  useEffect(() => {
    const controller = new AbortController();
    const show = (state: Paced<Result>): void => {
      if (!controller.signal.aborted) setLast({ work, state });
    };
    work(screenPace((percent) => show({ percent }), controller.signal)).then(
      (result) => show({ result }),
      (error: Error) => show({ error }),
    );
    return () => controller.abort();
  }, [work]);

  return last?.work === work ? last.state : {};
}
