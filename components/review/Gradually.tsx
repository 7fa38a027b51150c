import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface GraduallyProps<Item> {
  items: Item[];
  atOnce: number;
  children: (shown: Item[]) => ReactNode;
}

/** The first items of a long list, and a button for as many more. */
export function Gradually<Item>({ items, atOnce, children }: GraduallyProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atOnce);
  const more = Math.min(items.length - shown, atOnce);
  return (
    <>
      {children(items.slice(0, shown))}
      {more > 0 && (
        <Button kind="outline" label={t('review.showMore', { n: more })} onPress={() => setShown(shown + more)} />
      )}
    </>
  );
}
