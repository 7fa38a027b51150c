import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListCard, Tag } from '@/components/ui';
import { useStoreShare } from '@/hooks/stores/use-kept-store';
import type { ListedStore } from '@/hooks/stores/use-stores';

export function KeptTag({ store, planogramCount }: ListedStore): ReactElement {
  const { t } = useTranslation();
  const percent = useStoreShare(store.id, planogramCount);
  if (percent === null) return <Tag icon="cloud" label={t('keeping.absent')} />;
  if (percent < 100) return <Tag tone="brand" icon="download-cloud" label={t('keeping.coming', { percent })} />;
  return <Tag tone="good" icon="smartphone" label={t('keeping.here')} />;
}

interface StoreCardProps {
  listed: ListedStore;
  isPinned: boolean;
  onOpen: () => void;
  /** For managers. */
  onEdit?: () => void;
  onMore: () => void;
}

export function StoreCard({ listed, isPinned, onOpen, onEdit, onMore }: StoreCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, code, city } = listed.store;
  return (
    <ListCard
      leading="map-pin"
      title={name}
      subtitle={[code, city].filter(Boolean).join(' · ')}
      onPress={onOpen}
      trailing={
        <>
          {onEdit && <IconButton icon="edit-2" label={t('stores.editNamed', { name })} onPress={onEdit} />}
          {!isPinned && <IconButton icon="more-vertical" label={t('common.moreActions', { name })} onPress={onMore} />}
        </>
      }
    >
      <Tag label={t('stores.planograms', { count: listed.planogramCount })} />
      <KeptTag {...listed} />
      {isPinned && <Tag tone="brand" icon="bookmark" label={t('stores.pinned')} />}
    </ListCard>
  );
}
