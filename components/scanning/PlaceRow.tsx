import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Copy, Icon, Tag } from '@/components/ui';
import { addressText } from '@/hooks/analysis/address-text';
import { useEditor } from '@/hooks/editor/use-editor';
import type { ProductPlace } from '@/hooks/scanning/use-find';
import { useIsNarrow } from '@/hooks/ui/use-is-narrow';
import { oncePerTap } from '@/hooks/ui/use-tap-shield';

/** One place of a product. A tap opens the editor there, so the sheet around it hides while its screen is covered. */
export function PlaceRow({ place, withStore = false }: { place: ProductPlace; withStore?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { position, address, planogram, storeName } = place;
  // From a sheet in the editor it leads nowhere: a second editor would drop the first one's undo steps and typed text.
  const isLink = useEditor(({ planogramId }) => planogramId === null);
  const isNarrow = useIsNarrow();
  const facings = <Tag tone="brand" label={t('scanning.facings', { count: position.facingsWide })} />;
  return (
    <Pressable
      role={isLink ? 'button' : undefined}
      disabled={!isLink}
      testID={`place-${position.id}`}
      onPress={oncePerTap(() => router.push(`/planograms/${planogram.id}?item=${position.id}`))}
      className="min-h-14 flex-row items-center gap-2 border-t border-line py-2 pl-4 pr-2 active:bg-fill"
    >
      <View className="flex-1 items-start">
        <Copy variant="label">{withStore ? `${storeName} · ${planogram.name}` : planogram.name}</Copy>
        <Copy variant="note" ink="neutral">
          {addressText(address)}
        </Copy>
        {isNarrow && facings}
      </View>
      {!isNarrow && facings}
      {isLink && <Icon name="chevron-right" ink="neutral" />}
    </Pressable>
  );
}
