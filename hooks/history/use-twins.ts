import { useIsFocused } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';

import { useMayEditProducts } from '@/hooks/catalogue/use-product';
import { useLocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { ask } from '@/hooks/ui/use-question';
import { showToast } from '@/hooks/ui/use-shown-toast';
import { countTwins, mergeTwins } from '@/services/catalogue/twins.service';

import { troubleText } from './use-server-pages';

/** `count` is 0 for those who may not merge. */
export function useTwins(): { count: number; isMerging: boolean; merge: () => Promise<void> } {
  const workspace = useWorkspace();
  const mayMerge = useMayEditProducts();
  const hasCatalogue = useHoldings((holdings) => holdings.hasCatalogue);
  const isFocused = useIsFocused();
  // The count goes through the whole catalogue, so it rests during a download and under other screens.
  const { data } = useLocalQuery(countTwins, [], ['products'], !(mayMerge && hasCatalogue && isFocused));
  const [isMerging, setIsMerging] = useState(false);

  async function merge(): Promise<void> {
    const question = {
      title: t('history.twins.title'),
      message: t('history.twins.message'),
      confirmLabel: t('history.twins.merge'),
      destructive: true,
    };
    if (!(await ask(question))) return;
    setIsMerging(true);
    await mergeTwins(workspace).then(
      (count) => showToast({ text: t('history.twins.done', { count }) }),
      (error: Error) => showToast({ kind: 'error', text: troubleText(error) }),
    );
    setIsMerging(false);
  }

  return { count: (mayMerge && data) || 0, isMerging, merge };
}
