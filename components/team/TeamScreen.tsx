import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInAgain } from '@/components/auth/SignInAgain';
import {
  CardList,
  FloatingButton,
  ListCard,
  LoadFailure,
  Loading,
  NoMatches,
  Placeholder,
  Screen,
  SearchBar,
  Tag,
} from '@/components/ui';
import { displayName, foldForSearch, type User } from '@/domain/rows';
import { useCurrentUser } from '@/hooks/session/use-workspace';
import { useSyncNow, useSyncState } from '@/hooks/sync/use-sync-state';
import { useTeam } from '@/hooks/team/use-team';
import { useGoBack } from '@/hooks/ui/use-go-back';

import { AddUserSheet } from './AddUserSheet';
import { limitText } from './StoreLimitField';
import { UserSheet } from './UserSheet';

function UserCard({ user, storeName, onPress }: { user: User; storeName?: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isSelf = useCurrentUser().id === user.id;
  const limit = user.storeIds && limitText(user.storeIds);
  const pinned = user.singleStoreId && (storeName ?? t('team.deletedStore'));
  const subtitle = [pinned, limit].filter(Boolean).join(' · ') || t('team.allStores');
  return (
    <ListCard
      title={displayName(user)}
      subtitle={subtitle}
      leading={user.disabled ? 'user-x' : 'user'}
      onPress={onPress}
    >
      <Tag label={t(`team.roles.${user.role}`)} tone={user.role === 'manager' ? 'brand' : 'neutral'} />
      {isSelf && <Tag label={t('team.you')} tone="good" />}
      {user.disabled && <Tag label={t('team.disabled')} tone="alert" />}
    </ListCard>
  );
}

function TeamList(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { data, error, reload } = useTeam();
  const syncNow = useSyncNow();
  const [query, setQuery] = useState('');
  const [openId, setOpenId] = useState<string | null>(null);
  const [isAdding, setIsAdding] = useState(false);

  if (!data) return error ? <LoadFailure error={error} onRetry={reload} /> : <Loading />;
  const { users, stores } = data;
  const storeNames = new Map<string | null, string>(stores.map(({ id, name }) => [id, name]));
  const wanted = foldForSearch(query.trim());
  const open = users.find(({ id }) => id === openId);
  return (
    <View className="flex-1" style={{ marginBottom: bottom }}>
      <View className="gap-3 px-4 pb-3">
        <SignInAgain />
        <SearchBar label={t('team.search')} onChange={setQuery} />
      </View>
      <CardList
        data={users.filter(({ name = '', email }) => foldForSearch(`${name} ${email}`).includes(wanted))}
        keyExtractor={({ id }) => id}
        renderCard={(user) => (
          <UserCard user={user} storeName={storeNames.get(user.singleStoreId)} onPress={() => setOpenId(user.id)} />
        )}
        onRefresh={syncNow}
        ListEmptyComponent={wanted ? <NoMatches query={query} /> : <Loading />}
      />
      <FloatingButton label={t('team.add')} onPress={() => setIsAdding(true)} />
      {isAdding && <AddUserSheet stores={stores} onClose={() => setIsAdding(false)} />}
      {open && <UserSheet user={open} stores={stores} onClose={() => setOpenId(null)} />}
    </View>
  );
}

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack('/account');
  const isManager = useCurrentUser().role === 'manager';
  const isOffline = useSyncState(({ online }) => !online);
  return (
    <Screen title={t('team.title')} subtitle={isOffline ? t('team.offline') : undefined} onBack={goBack}>
      {isManager ? (
        <TeamList />
      ) : (
        <Placeholder icon="lock" title={t('team.managersOnly')} message={t('team.managersOnlyHint')} />
      )}
    </Screen>
  );
}
