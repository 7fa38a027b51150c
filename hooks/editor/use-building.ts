import { useTranslation } from 'react-i18next';

import { copyFixturesToAll, fillDepth, spaceEvenly, unstockedBesides } from '@/domain/building';
import { sum, type ItemRef } from '@/domain/layout';
import { useUnits } from '@/hooks/settings/use-units';
import { ask } from '@/hooks/ui/use-question';

import { closeSheet, editorState } from './use-editor';
import { useEdits } from './use-edits';

interface Building {
  /** Of the whole planogram, if given nothing. */
  fill: (item: ItemRef | null) => void;
  space: (segmentId: string) => void;
  /** Asks first if it would replace fixtures. */
  copyFixtures: (segmentId: string) => Promise<void>;
}

/** Edits of many rows at once. Each says what it did, since that may lie out of sight. */
export function useBuilding(): Building {
  const { t } = useTranslation();
  const edits = useEdits();
  const units = useUnits();

  function fill(item: ItemRef | null): void {
    closeSheet();
    edits.runWithUndo(
      (plan) => fillDepth(plan, item),
      (count) => t('editor.depthFilled', { count }),
    );
  }

  function space(segmentId: string): void {
    closeSheet();
    edits.runWithUndo(
      (plan) => spaceEvenly(plan, segmentId, units),
      (count) => t('editorSheets.spaced', { count }),
    );
  }

  async function copyFixtures(segmentId: string): Promise<void> {
    const { plan } = editorState();
    const targets = plan ? unstockedBesides(plan, segmentId) : [];
    const replaced = sum(targets, ({ fixtures }) => fixtures.length);
    const question = {
      title: t('editorSheets.replaceFixturesTitle'),
      message: t('editorSheets.replaceFixturesMessage', { count: replaced }),
      confirmLabel: t('editorSheets.replaceFixtures'),
      destructive: true,
    };
    if (replaced > 0 && !(await ask(question))) return;
    closeSheet();
    edits.runWithUndo(
      (current, newId) => copyFixturesToAll(current, segmentId, newId),
      (rows) => t('editorSheets.fixturesCopied', { count: rows && targets.length }),
    );
  }

  return { fill, space, copyFixtures };
}
