import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface GraduallyProps<Item> {
  items: readonly Item[];
  atFirst: number;
  perTap?: number;
  children: (shown: Item[]) => ReactNode;
}

/** The first items of a list, and a button for more. For a list inside a scroll view, where rows cannot be recycled. */
export function Gradually<Item>({ items, atFirst, perTap = atFirst, children }: GraduallyProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(atFirst);
  const more = Math.min(items.length - shown, perTap);
  return (
    <>
      {children(items.slice(0, shown))}
      {more > 0 && (
        <Button kind="outline" label={t('common.showMore', { n: more })} onPress={() => setShown(shown + perTap)} />
      )}
    </>
  );
}
