import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MenuRow, Sheet } from '@/components/ui';
import { closeGaps, deleteFixture, deleteSegment } from '@/domain/editing';
import { isPegboard, sum } from '@/domain/layout';
import { placeText } from '@/hooks/analysis/places';
import { useBuilding } from '@/hooks/editor/use-building';
import { useClipboard } from '@/hooks/editor/use-clipboard';
import {
  closeSheet,
  editorState,
  openSheet,
  selectAndReveal,
  useEditor,
  useSelectedPlace,
} from '@/hooks/editor/use-editor';
import { useEdits, type PlanEdit } from '@/hooks/editor/use-edits';
import { ask } from '@/hooks/ui/use-question';

import { PasteRow } from './PasteRow';
import { SegmentActions } from './SegmentActions';

/** For the selected fixture or segment. A position's actions stand with its facings, in the dock. */
export function ActionsSheet(): ReactElement | null {
  const { t } = useTranslation();
  const edits = useEdits();
  const { fill } = useBuilding();
  const { copy } = useClipboard();
  const plan = useEditor((state) => state.plan);
  const place = useSelectedPlace();
  const isGone = !place;
  useEffect(() => {
    if (isGone) closeSheet();
  }, [isGone]);
  if (!plan || !place) return null;

  const { fixture, segment } = place;
  const segmentId = segment.segment.id;
  const name = placeText(plan, place);
  const count = sum(fixture ? [fixture] : segment.fixtures, ({ positions }) => positions.length);
  const isOnlySegment = !fixture && plan.segments.length === 1;

  function run(edit: PlanEdit): void {
    closeSheet();
    edits.run(edit);
  }

  function selectSegment(): void {
    closeSheet();
    selectAndReveal({ kind: 'segment', id: segmentId });
  }

  async function remove(): Promise<void> {
    const confirmed = await ask({
      title: t('editorSheets.deleteTitle', { name }),
      message: t('editorSheets.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    closeSheet();
    edits.runWithUndo(
      (current) => (fixture ? deleteFixture(current, fixture.fixture.id) : deleteSegment(current, segmentId)),
      t('editorSheets.deleted', { name }),
    );
  }

  const deleteRow = (
    <MenuRow
      icon="trash-2"
      label={t(fixture ? 'editorSheets.deleteFixture' : 'editorSheets.deleteSegment')}
      hint={isOnlySegment ? t('layout.refusals.lastSegment') : undefined}
      destructive
      disabled={isOnlySegment}
      onPress={remove}
    />
  );

  return (
    <Sheet title={name} onClose={closeSheet}>
      <View>
        <MenuRow
          icon="info"
          label={t('editor.details')}
          hint={fixture && t('editor.menuHints.details')}
          onPress={() => openSheet('details')}
        />
        {fixture && fixture.positions.length > 0 && !isPegboard(fixture.fixture.type) && (
          <MenuRow
            icon="align-left"
            label={t('editorSheets.closeGaps')}
            hint={t('editorSheets.closeGapsHint')}
            onPress={() => run((current) => closeGaps(current, fixture.fixture.id))}
          />
        )}
        {count > 0 && (
          <MenuRow icon="layers" label={t('editor.fillDepth')} onPress={() => fill(editorState().selection)} />
        )}
        {fixture && <MenuRow icon="copy" label={t('editorSheets.copyFixture')} onPress={copy} />}
        <PasteRow />
        {fixture && (
          <>
            {deleteRow}
            <View className="my-2 h-px bg-line" />
            <MenuRow icon="maximize" label={t('editorSheets.selectSegment')} onPress={selectSegment} />
          </>
        )}
        <SegmentActions plan={plan} segment={segment} run={run} />
        {!fixture && deleteRow}
      </View>
    </Sheet>
  );
}
