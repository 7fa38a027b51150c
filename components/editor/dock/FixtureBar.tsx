import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy } from '@/components/ui';
import { fixtureWarnings } from '@/domain/analysis';
import { fitOf, type FixtureLayout } from '@/domain/layout';
import { holdsPositions } from '@/domain/rows';
import { warningText } from '@/hooks/editor/edit-texts';
import { openSheet } from '@/hooks/editor/use-editor';

import { FitMeter } from './FitMeter';
import { ItemBar } from './ItemBar';

export function FixtureBar({ layout, segmentNumber }: { layout: FixtureLayout; segmentNumber: number }): ReactElement {
  const { t } = useTranslation();
  const { type, text, widthCm, yCm } = layout.fixture;
  const name = t(`editor.fixtureTypes.${type}`);
  const warnings = fixtureWarnings(layout)
    .filter(({ code }) => code !== 'overflow')
    .map(warningText);
  if (layout.isCrowded) warnings.push(t('layout.warnings.collision'));
  return (
    <ItemBar
      warning={warnings.join(' · ')}
      title={text ? `${name}: ${text}` : name}
      subtitle={t('editor.fixturePlace', { number: segmentNumber, width: widthCm, y: yCm })}
      mainAction={{ icon: 'info', label: t('editor.details'), onPress: () => openSheet('details') }}
    >
      {holdsPositions(type) ? (
        <FitMeter fit={fitOf(layout)} note={t('editor.positionCount', { count: layout.positions.length })} />
      ) : (
        <Copy variant="note" ink="neutral">
          {t('editor.hints.fixture')}
        </Copy>
      )}
    </ItemBar>
  );
}
