import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type FlatList } from 'react-native';

import { ScanSearchBar } from '@/components/scanning/ScanSearchBar';
import { CardList, LoadFailure, Loading, NoMatches, Placeholder } from '@/components/ui';
import type { Product } from '@/domain/rows';
import { useMayEditProducts } from '@/hooks/catalogue/use-product';
import { useProductSearch } from '@/hooks/catalogue/use-product-search';
import { useHoldings } from '@/hooks/sync/use-holdings';

import { PRODUCT_CARD_HEIGHT, ProductCard } from './ProductCard';

interface ProductSearchListProps {
  onPick: (product: Product) => void;
  /** For a manager, when there are no products and the list's own screen can add some. */
  emptyHint?: string;
  onRefresh?: () => Promise<unknown>;
}

/** Stands in for a list with nothing in it. */
export function NoProducts({ typed, hint }: { typed: string; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const mayEdit = useMayEditProducts();
  const isDownloading = useHoldings((holdings) => !holdings.hasCatalogue);
  if (typed) return <NoMatches query={typed} />;
  if (isDownloading) {
    return (
      <Placeholder
        icon="download-cloud"
        title={t('syncStatus.headlines.downloading')}
        message={t('stores.downloadingHint')}
      />
    );
  }
  const message = mayEdit ? (hint ?? t('catalogue.empty.manager')) : t('catalogue.empty.field');
  return <Placeholder icon="package" title={t('catalogue.empty.title')} message={message} />;
}

export interface ProductResultsProps extends ProductSearchListProps {
  results: ReturnType<typeof useProductSearch>;
  /** What a card shows at its right. */
  renderMark?: (product: Product) => ReactElement;
}

export function ProductResults({
  results,
  onPick,
  renderMark,
  emptyHint,
  onRefresh,
}: ProductResultsProps): ReactElement {
  const { data, error, reload, loadMore } = results;
  const cardHeight = Math.round(PRODUCT_CARD_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  const list = useRef<FlatList<Product>>(null);
  const typed = data?.typed;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [typed]);

  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  return (
    <CardList
      ref={list}
      testID={`products-matching-${data.typed}`}
      data={data.products}
      keyExtractor={({ id }) => id}
      cardHeight={cardHeight}
      renderCard={(product) => (
        <ProductCard product={product} height={cardHeight} mark={renderMark?.(product)} onPick={onPick} />
      )}
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      onRefresh={onRefresh}
      automaticallyAdjustKeyboardInsets
      ListEmptyComponent={<NoProducts typed={data.typed} hint={emptyHint} />}
    />
  );
}

/** A search bar over the matching products. It fills its parent, which may be a screen or a tall sheet. */
export function ProductSearchList({
  Results = ProductResults,
  ...props
}: ProductSearchListProps & { Results?: ComponentType<ProductResultsProps> }): ReactElement {
  const { t } = useTranslation();
  const results = useProductSearch();
  const [typed, setTyped] = useState('');

  function search(text: string): void {
    setTyped(text);
    results.search(text);
  }

  return (
    <View className="flex-1 gap-3">
      <View className="px-4">
        <ScanSearchBar label={t('catalogue.search')} value={typed} onChange={search} onCode={search} />
      </View>
      <Results results={results} {...props} />
    </View>
  );
}
