import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncBadge } from '@/components/sync/SyncBadge';
import {
  Button,
  CardList,
  FloatingButton,
  IconButton,
  ListCard,
  LoadFailure,
  Loading,
  NoMatches,
  Placeholder,
  Screen,
  SearchBar,
  Tag,
} from '@/components/ui';
import { mayEdit } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { usePinnedStore } from '@/hooks/stores/use-pinned-store';
import { useStores, type ListedStore } from '@/hooks/stores/use-stores';
import { useSyncNow, useSyncState } from '@/hooks/sync/use-sync-state';

import { StoreFormSheet } from './StoreFormSheet';

export function StoresScreen(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // Choosing a store in single-store mode ends the search, with a fresh search bar.
  const [switches, setSwitches] = useState(0);
  const [editing, setEditing] = useState<{ listed?: ListedStore } | null>(null);
  const { data, error, reload } = useStores(typed);
  const { pinnedId, pin } = usePinnedStore();
  const isManager = mayEdit(useCurrentUser(), 'stores');
  const isDownloaded = useSyncState((state) => state.download.finished);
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
    const { id, name, code, city } = listed.store;
    return (
      <ListCard
        leading="map-pin"
        title={name}
        subtitle={[code, city].filter(Boolean).join(' · ')}
        onPress={() => open(id)}
        trailing={
          isManager && (
            <IconButton icon="edit-2" label={t('stores.editNamed', { name })} onPress={() => setEditing({ listed })} />
          )
        }
      >
        <Tag label={t('stores.planograms', { count: listed.planogramCount })} />
        {id === pinnedId && <Tag tone="brand" icon="bookmark" label={t('stores.pinned')} />}
      </ListCard>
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
      {editing && <StoreFormSheet listed={editing.listed} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
