import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Copy, Gradually } from '@/components/ui';

const PAGE = 10;

interface SectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item, at: number) => ReactElement;
}

/** A counted list. Without items it is not there. */
export function Section<Item>({ title, items, renderItem }: SectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  if (items.length === 0) return null;
  return (
    <View className="gap-2">
      <Copy role="heading" aria-level={3} variant="strong">
        {t('visits.section', { title, n: items.length })}
      </Copy>
      <Gradually items={items} atFirst={PAGE} perTap={3 * PAGE}>
        {(shown) => shown.map(renderItem)}
      </Gradually>
    </View>
  );
}
