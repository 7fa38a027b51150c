import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, LoadFailure, Loading } from '@/components/ui';
import { Table, type Column } from '@/components/ui/Table';
import type { Product } from '@/domain/rows';

import { describeSize } from './ProductCard';
import { ProductImage } from './ProductImage';
import { NoProducts, type ProductResultsProps } from './ProductSearchList';

function Name({ product }: { product: Product }): ReactElement {
  return (
    <>
      <ProductImage product={product} size={36} />
      <Copy variant="label" numberOfLines={1} className="flex-1">
        {product.name}
      </Copy>
    </>
  );
}

export function ProductsTable({ results, onPick, emptyHint }: ProductResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload, loadMore } = results;
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  const columns: Column<Product>[] = [
    { title: t('navigation.columns.product'), width: { share: 3 }, opens: true, cell: (one) => <Name product={one} /> },
    { title: t('navigation.columns.brand'), width: { share: 1.3 }, cell: ({ brand }) => brand },
    { title: t('navigation.columns.category'), width: { share: 1.3 }, cell: ({ category }) => category },
    { title: t('navigation.columns.upc'), width: 136, cell: ({ upc }) => upc },
    { title: t('navigation.columns.sku'), width: { share: 1 }, cell: ({ sku }) => sku },
    { title: t('navigation.columns.size'), width: 180, cell: (product) => describeSize(t, product) },
  ];
  return (
    <Table
      // A new search starts at the top.
      key={data.typed}
      testID={`products-matching-${data.typed}`}
      label={t('catalogue.title')}
      columns={columns}
      data={data.products}
      keyExtractor={({ id }) => id}
      onOpen={onPick}
      onEndReached={loadMore}
      empty={<NoProducts typed={data.typed} hint={emptyHint} />}
    />
  );
}
