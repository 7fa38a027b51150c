import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui';
import { shelvesOf, unstockedBesides } from '@/domain/building';
import { addSegment, duplicateSegment, mirrorSegment } from '@/domain/editing';
import type { Plan, SegmentLayout } from '@/domain/layout';
import { useBuilding } from '@/hooks/editor/use-building';
import type { PlanEdit } from '@/hooks/editor/use-edits';

interface SegmentActionsProps {
  plan: Plan;
  segment: SegmentLayout;
  run: (edit: PlanEdit) => void;
}

/** What can be done to the selected segment, or to that of the selected fixture. */
export function SegmentActions({ plan, segment, run }: SegmentActionsProps): ReactElement {
  const { t } = useTranslation();
  const { space, copyFixtures } = useBuilding();
  const { id } = segment.segment;
  const others = plan.segments.length - 1;
  const unstocked = unstockedBesides(plan, id).length;
  return (
    <>
      {shelvesOf(segment).length > 1 && (
        <MenuRow
          icon="align-justify"
          label={t('editorSheets.spaceEvenly')}
          hint={t('editorSheets.spaceEvenlyHint')}
          onPress={() => space(id)}
        />
      )}
      {others > 0 && segment.fixtures.length > 0 && (
        <MenuRow
          icon="chevrons-right"
          label={t('editorSheets.copyFixtures')}
          hint={t('editorSheets.copyFixturesHint', { count: others - unstocked })}
          disabled={unstocked === 0}
          onPress={() => copyFixtures(id)}
        />
      )}
      <MenuRow
        icon="repeat"
        label={t('editor.mirrorSegment')}
        onPress={() => run((current) => mirrorSegment(current, id))}
      />
      <MenuRow
        icon="copy"
        label={t('editorSheets.duplicateSegment')}
        onPress={() => run((current, newId) => duplicateSegment(current, id, newId))}
      />
      <MenuRow
        icon="columns"
        label={t('editorSheets.addSegment')}
        hint={t('editorSheets.addSegmentHint')}
        onPress={() => run(addSegment)}
      />
    </>
  );
}
