import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProductImage } from '@/components/catalogue/ProductImage';
import { FacingsBar } from '@/components/editor/dock/FacingsBar';
import { Copy, Tag } from '@/components/ui';
import { addressText } from '@/hooks/analysis/address-text';
import { selectedPlace, useEditor } from '@/hooks/editor/use-editor';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useSelectedAddress } from '@/hooks/visits/use-selected-address';
import { useVisit } from '@/hooks/visits/use-visit';

import { MarkButtons } from './MarkButtons';
import { MarkTag } from './MarkTag';

/** It takes no room and stays mounted, so a count that meets the plan's or leaves it moves and builds nothing. */
function PlannedTag({ positionId }: { positionId: string }): ReactElement | null {
  const { t } = useTranslation();
  const planned = useVisit(({ plannedFacings }) => plannedFacings.get(positionId));
  const differs = useEditor(({ plan }) => planned !== plan?.rows.positions.get(positionId)?.facingsWide);
  if (planned === undefined) return null;
  return (
    <View className="absolute -left-2 -right-2 bottom-0 items-center" style={{ display: differs ? 'flex' : 'none' }}>
      <Tag tone="caution" label={t('visits.planned', { n: planned })} />
    </View>
  );
}

interface WalkBarProps {
  positionId: string;
  /** Beside the drawing, where the buttons hang under the heading and a longer name must not move them. */
  expanded: boolean;
}

function WalkHeading({ positionId, expanded }: WalkBarProps): ReactElement | null {
  const product = useEditor((state) => selectedPlace(state)?.position?.product);
  const where = useSelectedAddress();
  // Under a low drawing every line counts, so the code is left out.
  const isTight = useIsShort() && !expanded;
  if (!product) return null;
  const mark = <MarkTag subjectKey={positionId} />;
  return (
    <View
      testID="walk-heading"
      className={`justify-center ${expanded ? 'min-h-32' : isTight ? 'min-h-14' : 'min-h-20'}`}
    >
      <View className="flex-row items-center gap-2">
        <View className={`items-center ${isTight ? 'w-11' : 'h-14 w-14'}`}>
          <ProductImage product={product} size={isTight ? 40 : 52} />
          <PlannedTag positionId={positionId} />
        </View>
        <View className="flex-1">
          <Copy variant="label" numberOfLines={isTight ? 2 : undefined}>
            {product.name}
          </Copy>
          {!isTight && (
            <View className="min-h-6 flex-row flex-wrap items-center gap-x-2">
              <Copy variant="caption" ink="neutral">
                {product.upc}
              </Copy>
              {mark}
            </View>
          )}
        </View>
      </View>
      <View className="flex-row items-center gap-1">
        <Copy variant="caption" ink="neutral" className="flex-1">
          {where && addressText(where)}
        </Copy>
        {isTight && mark}
      </View>
    </View>
  );
}

/** The facings bar during a visit: it says which pack is meant, and takes the marks. */
export function WalkBar({ positionId, expanded }: WalkBarProps): ReactElement {
  return (
    <View className="gap-2">
      <FacingsBar expanded={expanded} heading={<WalkHeading positionId={positionId} expanded={expanded} />} />
      <MarkButtons subjectKey={positionId} positionId={positionId} isStock />
    </View>
  );
}
