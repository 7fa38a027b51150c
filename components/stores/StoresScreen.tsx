import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import {
  Button,
  CardList,
  FloatingButton,
  LoadFailure,
  Loading,
  NoMatches,
  Placeholder,
  SearchBar,
} from '@/components/ui';
import { WideScreen } from '@/components/ui/WideScreen';
import { mayEdit } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { usePinnedStore } from '@/hooks/stores/use-pinned-store';
import { useStores, type ListedStore } from '@/hooks/stores/use-stores';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { useSyncNow } from '@/hooks/sync/use-sync-state';
import { useIsDesktop } from '@/hooks/ui/use-is-desktop';

import { NextStep } from './NextStep';
import { StoreCard, type StoreCardProps } from './StoreCard';
import { StoreFormSheet } from './StoreFormSheet';
import { StoreMenu } from './StoreMenu';
import { StoresTable } from './StoresTable';

export function StoresScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // Choosing a store in single-store mode ends the search, with a fresh search bar.
  const [switches, setSwitches] = useState(0);
  const [editing, setEditing] = useState<{ listed?: ListedStore } | null>(null);
  const [menuFor, setMenuFor] = useState<ListedStore | null>(null);
  const { data, error, reload } = useStores(typed);
  const { pinnedId, pin } = usePinnedStore();
  const isManager = mayEdit(useCurrentUser(), 'stores');
  const isDownloaded = useHoldings((holdings) => holdings.hasStoreList);
  const syncNow = useSyncNow();
  const isDesktop = useIsDesktop();
  const query = typed.trim();
  const stores = (pinnedId && !query ? data?.filter(({ store }) => store.id === pinnedId) : data) ?? [];

  function open(storeId: string): void {
    if (pinnedId) {
      pin(storeId);
      setTyped('');
      setSwitches(switches + 1);
    }
    router.push(`/stores/${storeId}`);
  }

  function edit(listed: ListedStore): void {
    setMenuFor(null);
    setEditing({ listed });
  }

  const managerButtons = (
    <>
      <Button icon="plus" label={t('stores.add')} onPress={() => setEditing({})} />
      <Button
        kind="tinted"
        icon="upload"
        label={t('importing.kinds.stores.action')}
        onPress={() => router.push('/import?kind=stores')}
      />
    </>
  );

  function renderEmpty(): ReactElement {
    if (error) return <LoadFailure error={error} onRetry={reload} />;
    if (!data) return <Loading />;
    if (query) return <NoMatches query={query} />;
    if (!isDownloaded)
      return (
        <Placeholder icon="download-cloud" title={t('stores.downloading')} message={t('stores.downloadingHint')} />
      );
    if (pinnedId) return <Placeholder icon="search" title={t('stores.missing')} message={t('stores.pinHint')} />;
    return (
      <Placeholder
        icon="map-pin"
        title={t('stores.empty')}
        message={t(isManager ? 'stores.emptyForManager' : 'stores.emptyForField')}
      >
        {isManager && managerButtons}
      </Placeholder>
    );
  }

  const rows = stores.map((listed): StoreCardProps => ({
    listed,
    isPinned: listed.store.id === pinnedId,
    onOpen: () => open(listed.store.id),
    onMore: isManager || listed.store.id !== pinnedId ? () => setMenuFor(listed) : undefined,
  }));
  const mayAdd = isManager && (stores.length > 0 || query !== '');
  const [first] = rows;
  const isSettingUp = isManager && !query && data?.every(({ planogramCount }) => planogramCount === 0);

  return (
    <WideScreen title={t(pinnedId ? 'stores.mine' : 'navigation.stores')} actions={<SyncBadge />}>
      <View className="flex-row items-center gap-2 px-4 pb-3">
        <View className="flex-1">
          <SearchBar key={switches} label={t(pinnedId ? 'stores.switch' : 'stores.search')} onChange={setTyped} />
        </View>
        {mayAdd && isDesktop && managerButtons}
      </View>
      {isSettingUp && first && <NextStep onOpenStore={first.onOpen} />}
      {isDesktop ? (
        <StoresTable stores={rows} empty={renderEmpty()} />
      ) : (
        <CardList
          data={rows}
          keyExtractor={({ listed }) => listed.store.id}
          renderCard={(row) => <StoreCard {...row} />}
          ListEmptyComponent={renderEmpty()}
          onRefresh={syncNow}
        />
      )}
      {mayAdd && !isDesktop && <FloatingButton label={t('stores.add')} onPress={() => setEditing({})} />}
      {menuFor && (
        <StoreMenu
          store={menuFor.store}
          isPinned={menuFor.store.id === pinnedId}
          onEdit={isManager ? () => edit(menuFor) : undefined}
          onClose={() => setMenuFor(null)}
        />
      )}
      {editing && <StoreFormSheet listed={editing.listed} onClose={() => setEditing(null)} />}
    </WideScreen>
  );
}
