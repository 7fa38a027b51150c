import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, ListCard, Tag } from '@/components/ui';
import { useStoreShare } from '@/hooks/stores/use-kept-store';
import type { ListedStore } from '@/hooks/stores/use-stores';

function KeptTag({ store, planogramCount }: ListedStore): ReactElement {
  const { t } = useTranslation();
  const percent = useStoreShare(store.id, planogramCount);
  if (percent === null) return <Tag icon="cloud" label={t('keeping.absent')} />;
  if (percent < 100) return <Tag tone="brand" icon="download-cloud" label={t('keeping.coming', { percent })} />;
  return <Tag tone="good" icon="smartphone" label={t('keeping.here')} />;
}

export interface StoreCardProps {
  listed: ListedStore;
  isPinned: boolean;
  onOpen: () => void;
  /** Not given where the menu would be empty. */
  onMore?: () => void;
}

export function StoreTags({ listed, isPinned }: StoreCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <KeptTag {...listed} />
      {isPinned && <Tag tone="brand" icon="bookmark" label={t('stores.pinned')} />}
    </View>
  );
}

export function StoreMenuButton({ listed, onMore }: StoreCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (!onMore) return null;
  return (
    <IconButton icon="more-vertical" label={t('common.moreActions', { name: listed.store.name })} onPress={onMore} />
  );
}

export function StoreCard(props: StoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { store, planogramCount } = props.listed;
  return (
    <ListCard
      leading="map-pin"
      title={store.name}
      subtitle={[store.code, store.city].filter(Boolean).join(' · ')}
      onPress={props.onOpen}
      trailing={props.onMore && <StoreMenuButton {...props} />}
    >
      <Tag label={t('stores.planograms', { count: planogramCount })} />
      <StoreTags {...props} />
    </ListCard>
  );
}
