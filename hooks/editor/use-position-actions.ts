import { useTranslation } from 'react-i18next';

import { deletePosition, mirrorPosition } from '@/domain/editing';
import { neighbourOf } from '@/domain/layout';

import { closeSheet, editorState, selectAndReveal, selectedPlace } from './use-editor';
import { useEdits } from './use-edits';

function walk(step: 1 | -1): void {
  const { plan, selection } = editorState();
  const id = plan && selection && neighbourOf(plan, selection.id, step);
  if (id) selectAndReveal({ kind: 'position', id });
}

/** What can be done with the selected position, besides counting its facings. */
export function usePositionActions(): Record<'previous' | 'next' | 'mirror' | 'remove', () => void> {
  const { t } = useTranslation();
  const edits = useEdits();

  function mirror(): void {
    const item = selectedPlace(editorState())?.position;
    closeSheet();
    if (item) edits.run((plan) => mirrorPosition(plan, item.position.id));
  }

  function remove(): void {
    const item = selectedPlace(editorState())?.position;
    if (!item) return;
    closeSheet();
    edits.runWithUndo(
      (plan) => deletePosition(plan, item.position.id),
      t('editor.positionDeleted', { name: item.product.name }),
    );
  }

  return { previous: () => walk(-1), next: () => walk(1), mirror, remove };
}
