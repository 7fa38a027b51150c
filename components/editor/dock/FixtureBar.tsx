import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Copy } from '@/components/ui';
import { fitOf, type FixtureLayout } from '@/domain/layout';
import { holdsPositions } from '@/domain/rows';
import { openSheet } from '@/hooks/editor/use-editor';

import { DockHeading } from './DockHeading';
import { FitMeter } from './FitMeter';

export function FixtureBar({ layout, segmentNumber }: { layout: FixtureLayout; segmentNumber: number }): ReactElement {
  const { t } = useTranslation();
  const { type, text, widthCm, yCm } = layout.fixture;
  const name = t(`editor.fixtureTypes.${type}`);
  return (
    <View className="grow justify-between gap-2">
      <DockHeading
        title={text ? `${name}: ${text}` : name}
        subtitle={t('editor.fixturePlace', { number: segmentNumber, width: widthCm, y: yCm })}
      />
      {holdsPositions(type) ? (
        <FitMeter fit={fitOf(layout)} note={t('editor.positionCount', { count: layout.positions.length })} />
      ) : (
        <Copy variant="note" ink="neutral">
          {t('editor.hints.fixture')}
        </Copy>
      )}
      <View className="flex-row gap-2">
        <Button
          kind="tinted"
          icon="info"
          label={t('editor.details')}
          className="grow"
          onPress={() => openSheet('details')}
        />
        <Button
          kind="tinted"
          icon="more-horizontal"
          label={t('editor.actions')}
          className="grow"
          onPress={() => openSheet('actions')}
        />
      </View>
    </View>
  );
}
