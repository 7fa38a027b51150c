import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, Sheet } from '@/components/ui';
import { mirrorPlanogram } from '@/domain/editing';
import { showPlanogramDetails } from '@/hooks/analysis/places';
import { useBuilding } from '@/hooks/editor/use-building';
import { closeSheet, openSheet, useEditor } from '@/hooks/editor/use-editor';
import { useEdits } from '@/hooks/editor/use-edits';
import { showDifferences } from '@/hooks/visits/use-differences';
import { useVisit } from '@/hooks/visits/use-visit';

export function EditorMenu(): ReactElement {
  const { t } = useTranslation();
  const name = useEditor(({ plan }) => plan?.planogram.name ?? '');
  const edits = useEdits();
  const { fill } = useBuilding();
  const hasPublishedPlan = useVisit(({ planId }) => planId !== null);

  function compare(): void {
    closeSheet();
    showDifferences(true);
  }

  function mirror(): void {
    closeSheet();
    edits.runWithUndo(mirrorPlanogram, t('editor.planogramMirrored'));
  }

  return (
    <Sheet title={name} onClose={closeSheet}>
      <View>
        <MenuRow
          icon="info"
          label={t('editor.planogramDetails')}
          hint={t('editor.menuHints.planogramDetails')}
          onPress={showPlanogramDetails}
        />
        <MenuRow
          icon="bar-chart-2"
          label={t('editor.analysis')}
          hint={t('editor.menuHints.analysis')}
          onPress={() => openSheet('analysis')}
        />
        <MenuRow
          icon="clock"
          label={t('history.title')}
          hint={t('history.menuHint')}
          onPress={() => openSheet('history')}
        />
        {hasPublishedPlan && (
          <MenuRow icon="eye" label={t('visits.differences')} hint={t('visits.differencesHint')} onPress={compare} />
        )}
        <MenuRow
          icon="layers"
          label={t('editor.fillDepth')}
          hint={t('editor.menuHints.fillDepth')}
          onPress={() => fill(null)}
        />
        <MenuRow icon="repeat" label={t('editor.mirrorPlanogram')} onPress={mirror} />
      </View>
    </Sheet>
  );
}
