import type { ReactElement } from 'react';

import { IconSquare, ListCard, Tag } from '@/components/ui';
import type { PlacedWarning } from '@/domain/analysis';
import type { Plan } from '@/domain/layout';
import { fixtureName, goTo, placeText } from '@/hooks/analysis/places';
import { warningText } from '@/hooks/editor/edit-texts';

export function WarningCard({ plan, warning }: { plan: Plan; warning: PlacedWarning }): ReactElement {
  const { code, item, place } = warning;
  const tone = code === 'overflow' || code === 'clash' ? 'alert' : 'caution';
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
