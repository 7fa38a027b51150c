import { t } from 'i18next';

import { added, removed, singleChange, updated } from '@/domain/editing/change-set';
import { mayUseStore, newRow, type Fields, type Store } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useCurrentUser, useWorkspace } from '@/hooks/session/use-workspace';
import { findRow } from '@/services/database/rows.queries';
import { findStoreWithCode, selectStores, type ListedStore } from '@/services/stores/stores.queries';

export type { ListedStore } from '@/services/stores/stores.queries';

/** Those that the user may use. */
export function useStores(typed: string): LocalQuery<ListedStore[]> {
  const user = useCurrentUser();
  const query = useLocalQuery(selectStores, [typed], ['stores', 'planograms', 'holdings']);
  return { ...query, data: query.data?.filter(({ store }) => mayUseStore(user, store.id)) };
}

interface StoreActions {
  withCode: (code: string) => Promise<Store | undefined>;
  add: (fields: Fields<'stores'>) => Promise<void>;
  edit: (id: string, touched: Partial<Fields<'stores'>>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function useStoreActions(): StoreActions {
  const { database } = useWorkspace();

  async function current(id: string): Promise<Store> {
    const row = await database.read((sql) => findRow(sql, 'stores', id));
    if (!row) throw new Error(t('stores.missing'));
    return row;
  }

  return {
    withCode: (code) => database.read((sql) => findStoreWithCode(sql, code)),
    add: (fields) => database.commit(singleChange(added('stores', newRow<'stores'>(database.newId(), fields)))),
    edit: async (id, touched) => database.commit(singleChange(updated('stores', await current(id), touched))),
    remove: async (id) => database.commit(singleChange(removed('stores', await current(id)))),
  };
}
