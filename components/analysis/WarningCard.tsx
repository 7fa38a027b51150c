import type { ReactElement } from 'react';

import { IconSquare, ListCard, Tag } from '@/components/ui';
import { isFault, type PlacedWarning } from '@/domain/analysis';
import type { Plan } from '@/domain/layout';
import { fixtureName, goTo, placeText } from '@/hooks/analysis/places';
import { warningText } from '@/hooks/editor/edit-texts';

export function WarningCard({ plan, warning }: { plan: Plan; warning: PlacedWarning }): ReactElement {
  const { item, place } = warning;
  const tone = isFault(warning) ? 'alert' : 'caution';
  return (
    <ListCard
      title={place.position?.product.name ?? fixtureName(place.fixture.fixture)}
      subtitle={placeText(plan, place)}
      leading={<IconSquare name="alert-triangle" tone={tone} />}
      onPress={() => goTo(item)}
    >
      <Tag label={warningText(warning)} tone={tone} />
    </ListCard>
  );
}
