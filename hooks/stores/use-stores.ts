import { t } from 'i18next';

import { added, removed, singleChange, updated } from '@/domain/editing/change-set';
import { newRow, type Fields, type Store } from '@/domain/rows';
import { useLocalQuery, type LocalQuery } from '@/hooks/data/use-local-query';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { findRow } from '@/services/database/rows.queries';
import { findStoreWithCode, selectStores, type ListedStore } from '@/services/database/stores.queries';

export type { ListedStore } from '@/services/database/stores.queries';

export function useStores(typed: string): LocalQuery<ListedStore[]> {
  return useLocalQuery(selectStores, [typed], ['stores', 'planograms']);
}

interface StoreActions {
  withCode: (code: string) => Promise<Store | undefined>;
  add: (fields: Fields<'stores'>) => Promise<void>;
  edit: (id: string, touched: Partial<Fields<'stores'>>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function useStoreActions(): StoreActions {
  const { store: local } = useWorkspace();

  async function current(id: string): Promise<Store> {
    const row = await local.read((sql) => findRow(sql, 'stores', id));
    if (!row) throw new Error(t('stores.missing'));
    return row;
  }

  return {
    withCode: (code) => local.read((sql) => findStoreWithCode(sql, code)),
    add: (fields) => local.commit(singleChange(added('stores', newRow<'stores'>(local.newId(), fields)))),
    edit: async (id, touched) => local.commit(singleChange(updated('stores', await current(id), touched))),
    remove: async (id) => local.commit(singleChange(removed('stores', await current(id)))),
  };
}
