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
  Screen,
  SearchBar,
} from '@/components/ui';
import { mayEdit, type Store } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { usePinnedStore } from '@/hooks/stores/use-pinned-store';
import { useStores, type ListedStore } from '@/hooks/stores/use-stores';
import { useHoldings } from '@/hooks/sync/use-holdings';
import { useSyncNow } from '@/hooks/sync/use-sync-state';

import { StoreCard } from './StoreCard';
import { StoreFormSheet } from './StoreFormSheet';
import { StoreMenu } from './StoreMenu';

export function StoresScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // Choosing a store in single-store mode ends the search, with a fresh search bar.
  const [switches, setSwitches] = useState(0);
  const [editing, setEditing] = useState<{ listed?: ListedStore } | null>(null);
  const [menuFor, setMenuFor] = useState<Store | null>(null);
  const { data, error, reload } = useStores(typed);
  const { pinnedId, pin } = usePinnedStore();
  const isManager = mayEdit(useCurrentUser(), 'stores');
  const isDownloaded = useHoldings((holdings) => holdings.hasStoreList);
  const syncNow = useSyncNow();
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
        {isManager && <Button icon="plus" label={t('stores.add')} onPress={() => setEditing({})} />}
      </Placeholder>
    );
  }

  function renderCard(listed: ListedStore): ReactElement {
    const { id } = listed.store;
    return (
      <StoreCard
        listed={listed}
        isPinned={id === pinnedId}
        onOpen={() => open(id)}
        onEdit={isManager ? () => setEditing({ listed }) : undefined}
        onMore={() => setMenuFor(listed.store)}
      />
    );
  }

  return (
    <Screen title={t(pinnedId ? 'stores.mine' : 'navigation.stores')} actions={<SyncBadge />}>
      <View className="px-4 pb-3">
        <SearchBar key={switches} label={t(pinnedId ? 'stores.switch' : 'stores.search')} onChange={setTyped} />
      </View>
      <CardList
        data={stores}
        keyExtractor={({ store }) => store.id}
        renderCard={renderCard}
        ListEmptyComponent={renderEmpty()}
        onRefresh={syncNow}
      />
      {isManager && (stores.length > 0 || query !== '') && (
        <FloatingButton label={t('stores.add')} onPress={() => setEditing({})} />
      )}
      {menuFor && <StoreMenu store={menuFor} onClose={() => setMenuFor(null)} />}
      {editing && <StoreFormSheet listed={editing.listed} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
