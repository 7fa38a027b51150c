import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Table, type Column } from '@/components/ui/Table';
import type { ListedStore } from '@/hooks/stores/use-stores';

import { StoreMenuButton, StoreTags, type StoreCardProps } from './StoreCard';

interface StoresTableProps {
  stores: StoreCardProps[];
  empty: ReactElement;
}

export function StoresTable({ stores, empty }: StoresTableProps): ReactElement {
  const { t } = useTranslation();
  const field = (name: keyof Pick<ListedStore['store'], 'name' | 'code' | 'city'>) => (row: StoreCardProps) =>
    row.listed.store[name];
  const columns: Column<StoreCardProps>[] = [
    { title: t('navigation.columns.store'), width: { share: 4 }, opens: true, cell: field('name') },
    { title: t('navigation.columns.code'), width: { share: 1.5 }, cell: field('code') },
    { title: t('navigation.columns.city'), width: { share: 2 }, cell: field('city') },
    { title: t('navigation.columns.planograms'), width: 100, cell: ({ listed }) => listed.planogramCount },
    { title: t('navigation.columns.offline'), width: 220, cell: (row) => <StoreTags {...row} /> },
    { title: t('navigation.columns.actions'), width: 56, atRight: true, cell: (row) => <StoreMenuButton {...row} /> },
  ];
  return (
    <Table
      label={t('navigation.stores')}
      columns={columns}
      data={stores}
      keyExtractor={({ listed }) => listed.store.id}
      onOpen={({ onOpen }) => onOpen()}
      empty={empty}
    />
  );
}
