import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ToDoList } from '@/components/publishing/ToDoList';
import { FindProduct } from '@/components/scanning/FindProduct';
import { NotHereYet } from '@/components/sync/NotHereYet';
import { SyncBadge } from '@/components/sync/SyncBadge';
import {
  Button,
  CardList,
  FloatingButton,
  LoadFailure,
  Loading,
  Placeholder,
  Screen,
  SectionTitle,
} from '@/components/ui';
import { mayUseStore, type Planogram } from '@/domain/rows';
import { useStoreContents } from '@/hooks/planograms/use-planograms';
import { useToDo } from '@/hooks/publishing/use-assignments';
import { useToday } from '@/hooks/publishing/use-today';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useOpenStore } from '@/hooks/stores/use-kept-store';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { useSyncNow } from '@/hooks/sync/use-sync-state';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { NewPlanogramSheet } from './NewPlanogramSheet';
import { PlanogramCard } from './PlanogramCard';
import { filtered, NO_FILTER, PlanogramFilter } from './PlanogramFilter';
import { PlanogramMenu } from './PlanogramMenu';

export function PlanogramsScreen({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload } = useStoreContents(storeId);
  const today = useToday();
  const toDo = useToDo(storeId, today);
  const [filter, setFilter] = useState(NO_FILTER);
  const [isAdding, setIsAdding] = useState(false);
  const [menuFor, setMenuFor] = useState<Planogram | null>(null);
  const goBack = useGoBack('/stores');
  const syncNow = useSyncNow();
  const store = mayUseStore(useCurrentUser(), storeId) ? data?.store : null;
  const hasStoreList = useHoldings((holdings) => holdings.hasStoreList);
  const isListed = useOpenStore(storeId, !!store);
  // Both parts come in one go, so that no card moves from under a finger.
  const isReady = !!store && isListed && !!data && !!toDo.data;
  const planograms = isReady ? data.planograms : [];
  const tasks = isReady && toDo.data?.length ? toDo.data : null;

  function renderEmpty(): ReactElement {
    if (error) return <LoadFailure error={error} onRetry={reload} />;
    if (toDo.error) return <LoadFailure error={toDo.error} onRetry={toDo.reload} />;
    if (!data || !toDo.data) return <Loading />;
    if (store ? !isListed : !hasStoreList) return <NotHereYet title={t('keeping.storeAbsent')} />;
    if (!store) return <Placeholder icon="map-pin" title={t('stores.missing')} message={t('stores.missingHint')} />;
    if (planograms.length > 0) {
      return <Placeholder icon="search" title={t('planograms.noneFound')} message={t('planograms.noneFoundHint')} />;
    }
    return (
      <Placeholder icon="layout" title={t('planograms.empty')} message={t('planograms.emptyHint')}>
        <Button icon="plus" label={t('planograms.add')} onPress={() => setIsAdding(true)} />
      </Placeholder>
    );
  }

  return (
    <Screen
      title={store?.name ?? t('planograms.store')}
      subtitle={[store?.code, store?.city].filter(Boolean).join(' · ')}
      onBack={goBack}
      actions={<SyncBadge />}
    >
      {planograms.length > 0 && <FindProduct storeId={storeId} />}
      <CardList
        data={filtered(planograms, filter)}
        keyExtractor={({ id }) => id}
        renderCard={(planogram) => <PlanogramCard planogram={planogram} today={today} onMenu={setMenuFor} />}
        ListHeaderComponent={
          <View className={`gap-3 ${tasks || planograms.length > 1 ? 'pb-3' : ''}`}>
            {tasks && <ToDoList tasks={tasks} today={today} />}
            {tasks && <SectionTitle>{t('planograms.all')}</SectionTitle>}
            <PlanogramFilter
              planograms={planograms}
              filter={filter}
              onChange={(change) => setFilter((before) => ({ ...before, ...change }))}
            />
          </View>
        }
        automaticallyAdjustKeyboardInsets
        ListEmptyComponent={renderEmpty()}
        onRefresh={syncNow}
      />
      {planograms.length > 0 && <FloatingButton label={t('planograms.add')} onPress={() => setIsAdding(true)} />}
      {isAdding && <NewPlanogramSheet storeId={storeId} onClose={() => setIsAdding(false)} />}
      {menuFor && <PlanogramMenu planogram={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
