import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy, Notice } from '@/components/ui';
import { useProductPlaces } from '@/hooks/scanning/use-find';

import { PlaceRow } from './PlaceRow';

const SHOWN_AT_FIRST = 4;

export function ProductPlaces({ productId }: { productId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: places, error } = useProductPlaces(productId);
  const [showsAll, setShowsAll] = useState(false);
  if (error) return <Notice text={error.message} />;
  if (!places) return null;
  const shown = showsAll ? places : places.slice(0, SHOWN_AT_FIRST);
  return (
    <View className="overflow-hidden rounded-card border border-line">
      <View className="px-4 py-3">
        <Copy role="heading" aria-level={3} variant="strong">
          {t('scanning.places')}
        </Copy>
        <Copy variant="note" ink="neutral">
          {t(places.length > 0 ? 'scanning.placesHint' : 'scanning.noPlaces')}
        </Copy>
      </View>
      {shown.map((place) => (
        <PlaceRow key={place.position.id} withStore place={place} />
      ))}
      {shown.length < places.length && (
        <Button
          kind="quiet"
          label={t('scanning.allPlaces', { count: places.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
