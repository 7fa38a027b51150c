import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy } from '@/components/ui';

/** It lies in a sheet's own scroll view, so it grows by pages instead of recycling its rows. */
const PAGE = 10;

interface SectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item, at: number) => ReactElement;
}

/** A counted list. Without items it is not there. */
export function Section<Item>({ title, items, renderItem }: SectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <Copy role="heading" aria-level={3} variant="strong">
        {t('visits.section', { title, n: items.length })}
      </Copy>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          kind="outline"
          label={t('attachments.showMore', { n: items.length - shown })}
          onPress={() => setShown(shown + 3 * PAGE)}
        />
      )}
    </View>
  );
}
