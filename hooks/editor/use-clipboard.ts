import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { clipOf, paste, type Clip } from '@/domain/building';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { useUnits } from '@/hooks/settings/use-units';
import { showFailure, showToast } from '@/hooks/ui/use-shown-toast';
import { selectByIds } from '@/services/database/rows.queries';

import { closeSheet, editorState, selectedPlace } from './use-editor';
import { useEdits } from './use-edits';

/** By user, so that a copy outlasts its planogram's editor but never reaches whoever signs in next. */
const useClips = create<Record<string, Clip>>(() => ({}));

interface Clipboard {
  /** What has been copied, in words. */
  held: string | null;
  copy: () => void;
  paste: () => void;
}

/** Copies the selected position or fixture, and pastes at the selection. */
export function useClipboard(): Clipboard {
  const { t } = useTranslation();
  const { database, storageName } = useWorkspace();
  const edits = useEdits();
  const units = useUnits();
  const clip = useClips((clips) => clips[storageName]);

  function nameOf(copied: Clip): string {
    if (copied.kind === 'position') return copied.stock[0].product.name;
    const fixture = t(`editor.fixtureTypes.${copied.fixture.type}`);
    return t('editor.stockedFixture', { fixture, count: copied.stock.length });
  }

  function copy(): void {
    const place = selectedPlace(editorState());
    const copied = place && clipOf(place);
    if (!copied) return;
    closeSheet();
    useClips.setState({ [storageName]: copied });
    showToast({ text: t('editor.copied', { name: nameOf(copied) }) });
  }

  async function pasteHeld(): Promise<void> {
    if (!clip) return;
    closeSheet();
    // Its products may have been resized or deleted since.
    const ids = clip.stock.map(({ product }) => product.id);
    const products = await database.read((sql) => selectByIds(sql, 'products', ids));
    const stock = clip.stock.map(({ position, product: { id, name } }) => {
      const product = products.find((one) => one.id === id && !one.deleted);
      if (!product) throw new Error(t('editor.copiedIsGone', { name }));
      return { position, product };
    });
    edits.run((plan, newId) => paste(plan, { ...clip, stock } as Clip, selectedPlace(editorState()), newId, units));
  }

  return { held: clip ? nameOf(clip) : null, copy, paste: () => void pasteHeld().catch(showFailure) };
}
