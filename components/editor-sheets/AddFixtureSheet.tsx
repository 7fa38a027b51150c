import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Labelled, MenuRow, Pills, Sheet, type IconName } from '@/components/ui';
import { addFixture, addSegment } from '@/domain/editing';
import { findSegment } from '@/domain/layout';
import { FIXTURE_TYPES, type FixtureType } from '@/domain/rows';
import { closeSheet, editorState, selectedPlace, useEditor } from '@/hooks/editor/use-editor';
import { useEdits, type PlanEdit } from '@/hooks/editor/use-edits';
import { useUnits } from '@/hooks/settings/use-units';

const ICONS: Record<FixtureType, IconName> = {
  shelf: 'server',
  pegboard_multi: 'grid',
  pegboard_single: 'more-horizontal',
  obstruction: 'slash',
  sign: 'type',
  bin: 'inbox',
  chest: 'archive',
  bar: 'minus',
};

export function AddFixtureSheet(): ReactElement | null {
  const { t } = useTranslation();
  const edits = useEdits();
  const units = useUnits();
  const plan = useEditor((state) => state.plan);
  const [chosenId, choose] = useState(() => selectedPlace(editorState())?.segment.segment.id);
  if (!plan) return null;
  const segmentId = (findSegment(plan, chosenId) ?? plan.segments[0])?.segment.id;
  const segments = plan.segments.map(({ segment }, index) => ({ value: segment.id, label: String(index + 1) }));

  function add(edit: PlanEdit): void {
    closeSheet();
    edits.run(edit);
  }

  return (
    <Sheet title={t('editor.addFixture')} onClose={closeSheet}>
      {segments.length > 1 && (
        <Labelled label={t('editorSheets.segment')}>
          <Pills label={t('editorSheets.segment')} choices={segments} value={segmentId} onChange={choose} />
        </Labelled>
      )}
      <View>
        {segmentId &&
          FIXTURE_TYPES.map((type) => (
            <MenuRow
              key={type}
              icon={ICONS[type]}
              label={t(`editor.fixtureTypes.${type}`)}
              hint={t(`editorSheets.fixtureHints.${type}`)}
              onPress={() => add((current, newId) => addFixture(current, segmentId, type, newId, {}, units))}
            />
          ))}
        <MenuRow
          icon="columns"
          label={t('editorSheets.addSegment')}
          hint={t('editorSheets.addSegmentHint')}
          onPress={() => add(addSegment)}
        />
      </View>
    </Sheet>
  );
}
