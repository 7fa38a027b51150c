import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotHereYet } from '@/components/sync/NotHereYet';
import { SyncBadge, SyncTag } from '@/components/sync/SyncBadge';
import { timeText } from '@/components/sync-status/words';
import {
  Button,
  CardList,
  FloatingButton,
  IconButton,
  ListCard,
  LoadFailure,
  Loading,
  Placeholder,
  Screen,
  Tag,
} from '@/components/ui';
import { mayUseStore, type Planogram } from '@/domain/rows';
import { useImageIdsByPlanogram } from '@/hooks/catalogue/use-missing-images';
import { useStoreContents, type ListedPlanogram } from '@/hooks/planograms/use-planograms';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useOpenStore } from '@/hooks/stores/use-kept-store';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { useSyncNow } from '@/hooks/sync/use-sync-state';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { NewPlanogramSheet } from './NewPlanogramSheet';
import { OfflineTag } from './OfflineTag';
import { PlanogramMenu } from './PlanogramMenu';

export function PlanogramsScreen({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useStoreContents(storeId);
  const imageIds = useImageIdsByPlanogram(storeId);
  const [isAdding, setIsAdding] = useState(false);
  const [menuFor, setMenuFor] = useState<Planogram | null>(null);
  const goBack = useGoBack('/stores');
  const syncNow = useSyncNow();
  const store = mayUseStore(useCurrentUser(), storeId) ? data?.store : null;
  const hasStoreList = useHoldings((holdings) => holdings.hasStoreList);
  const isListed = useOpenStore(storeId, !!store);
  const planograms = store && isListed && data ? data.planograms : [];

  function renderEmpty(): ReactElement {
    if (error) return <LoadFailure error={error} onRetry={reload} />;
    if (!data) return <Loading />;
    if (store ? !isListed : !hasStoreList) return <NotHereYet title={t('keeping.storeAbsent')} />;
    if (!store) return <Placeholder icon="map-pin" title={t('stores.missing')} message={t('stores.missingHint')} />;
    return (
      <Placeholder icon="layout" title={t('planograms.empty')} message={t('planograms.emptyHint')}>
        <Button icon="plus" label={t('planograms.add')} onPress={() => setIsAdding(true)} />
      </Placeholder>
    );
  }

  function renderCard({ planogram, lastEdit }: ListedPlanogram): ReactElement {
    const { id, name, category, status } = planogram;
    return (
      <ListCard
        leading="layout"
        title={name}
        subtitle={category}
        caption={lastEdit && t('planograms.edited', { when: timeText(lastEdit) })}
        onPress={() => router.push(`/planograms/${id}`)}
        trailing={
          <IconButton
            icon="more-vertical"
            label={t('common.moreActions', { name })}
            onPress={() => setMenuFor(planogram)}
          />
        }
      >
        <Tag label={t(`planograms.statuses.${status}`)} tone={status === 'active' ? 'brand' : 'neutral'} />
        <SyncTag planogramId={id} />
        {imageIds && <OfflineTag planogramId={id} imageIds={imageIds.get(id)} />}
      </ListCard>
    );
  }

  return (
    <Screen
      title={store?.name ?? t('planograms.store')}
      subtitle={[store?.code, store?.city].filter(Boolean).join(' · ')}
      onBack={goBack}
      actions={<SyncBadge />}
    >
      <CardList
        data={planograms}
        keyExtractor={({ planogram }) => planogram.id}
        renderCard={renderCard}
        ListEmptyComponent={renderEmpty()}
        onRefresh={syncNow}
      />
      {planograms.length > 0 && <FloatingButton label={t('planograms.add')} onPress={() => setIsAdding(true)} />}
      {isAdding && <NewPlanogramSheet storeId={storeId} onClose={() => setIsAdding(false)} />}
      {menuFor && <PlanogramMenu planogram={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
