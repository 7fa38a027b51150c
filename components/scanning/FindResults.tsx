import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/components/catalogue/ProductImage';
import { CardList, ListCard, LoadFailure, NoMatches, Notice, Placeholder, Tag } from '@/components/ui';
import { isValidGtin } from '@/domain/rows';
import { useFound, type FoundProduct, type Sought } from '@/hooks/scanning/use-find';
import { useHoldings } from '@/hooks/sync/use-holdings';

import { KeepCodeButton } from './KeepCodeButton';
import { PlaceRow } from './PlaceRow';

function NothingFound({ text, storeId }: { text: string; storeId: string }): ReactElement {
  const { t } = useTranslation();
  if (text === '')
    return <Placeholder icon="map-pin" title={t('scanning.prompt')} message={t('scanning.promptHint')} />;
  if (!isValidGtin(text)) return <NoMatches query={text} />;
  return (
    <Placeholder
      icon="help-circle"
      title={t('scanning.unknownCode', { code: text })}
      message={t('scanning.unknownCodeHint')}
    >
      <KeepCodeButton code={text} storeId={storeId} />
    </Placeholder>
  );
}

export function FindResults({ storeId, sought }: { storeId: string; sought: Sought }): ReactElement {
  const { t } = useTranslation();
  const { data, error, reload, loadMore } = useFound(storeId, sought);
  const hasStore = useHoldings((holdings) => holdings.hasStore(storeId));
  const hasCatalogue = useHoldings((holdings) => holdings.hasCatalogue);
  const text = data?.sought.text ?? '';

  function renderCard({ product, places }: FoundProduct): ReactElement {
    return (
      <ListCard
        title={product.name}
        subtitle={[product.brand, product.upc].filter(Boolean).join(' · ')}
        leading={<ProductImage product={product} size={52} />}
        below={places.map((place) => (
          <PlaceRow key={place.position.id} place={place} />
        ))}
      >
        {places.length === 0 && <Tag label={t(hasStore ? 'scanning.notInStore' : 'scanning.notInPart')} />}
      </ListCard>
    );
  }

  if (error) return <LoadFailure error={error} onRetry={reload} />;
  return (
    <>
      {!(hasStore && hasCatalogue) && (
        <View className="px-4">
          <Notice
            tone="caution"
            icon="download-cloud"
            text={t(hasStore ? 'scanning.partOfCatalogue' : 'scanning.partOfStore')}
          />
        </View>
      )}
      <CardList
        // A new answer starts at its top.
        key={text}
        testID={`found-${text}`}
        data={data?.products}
        keyExtractor={({ product }) => product.id}
        renderCard={renderCard}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        automaticallyAdjustKeyboardInsets
        ListEmptyComponent={data && <NothingFound text={text} storeId={storeId} />}
      />
    </>
  );
}
