import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy } from '@/components/ui';
import { sum, walkFixtures } from '@/domain/layout';
import { holdsPositions } from '@/domain/rows';
import { openSheet, useEditor } from '@/hooks/editor/use-editor';
import { openPicker } from '@/hooks/editor/use-picker';
import { goOn } from '@/hooks/visits/route';
import { useVisit } from '@/hooks/visits/use-visit';

const TOTALS = ['segments', 'fixtures', 'positions', 'facings'] as const;

/** Stands in the dock while nothing is selected, and offers the next thing to do. */
export function PlanSummary(): ReactElement | null {
  const { t } = useTranslation();
  const plan = useEditor((state) => state.plan);
  // Once a reset's steps are ticked off, a walk may follow them.
  const walkLabel = useVisit(({ steps, marks }) =>
    steps.some((_, step) => !marks.has(step)) || marks.size > steps.length ? 'visits.goOn' : 'editor.walk',
  );
  if (!plan) return null;

  const fixtures = walkFixtures(plan).map((place) => place.fixture);
  const positions = fixtures.flatMap((fixture) => fixture.positions);
  const totals = {
    segments: plan.segments.length,
    fixtures: fixtures.length,
    positions: positions.length,
    facings: sum(positions, ({ position }) => position.facingsWide),
  };
  const first = positions[0]?.position;
  const canStock = fixtures.some(({ fixture }) => holdsPositions(fixture.type));
  const hint = first ? 'select' : canStock ? 'noPositions' : 'noFixtures';
  return (
    <View className="grow justify-between gap-2">
      <View className="flex-row gap-2">
        {TOTALS.map((name) => (
          <View key={name} accessible className="flex-1 items-center rounded-input bg-page py-2">
            <Copy variant="heading">{totals[name]}</Copy>
            <Copy variant="caption" ink="neutral" numberOfLines={1} maxFontSizeMultiplier={1.15}>
              {t(`editor.totals.${name}`, { count: totals[name] })}
            </Copy>
          </View>
        ))}
      </View>
      <Copy variant="note" ink="neutral" className="text-center">
        {t(`editor.hints.${hint}`)}
      </Copy>
      {first || walkLabel === 'visits.goOn' ? (
        <Button kind="tinted" icon="chevrons-right" label={t(walkLabel)} onPress={goOn} />
      ) : (
        <Button
          icon="plus"
          label={t(canStock ? 'editor.firstProduct' : 'editor.firstFixture')}
          onPress={canStock ? openPicker : () => openSheet('addFixture')}
        />
      )}
    </View>
  );
}
