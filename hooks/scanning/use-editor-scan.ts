import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { nextPlaceOf } from '@/domain/finding';
import type { Product } from '@/domain/rows';
import { editorState, selectAndReveal } from '@/hooks/editor/use-editor';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { hideToast, showFailure, showToast } from '@/hooks/ui/use-shown-toast';
import { findProductWithCode } from '@/services/editor/product-code.queries';

import { useHardwareScanner } from './use-hardware-scanner';

/** A scan that found no place in the open planogram. */
export interface Unplaced {
  code: string;
  /** Null if the catalogue does not know the code. */
  product: Product | null;
}

interface EditorScan {
  scan: (code: string) => void;
  unplaced: Unplaced | null;
  dismiss: () => void;
}

export function useEditorScan(): EditorScan {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const [unplaced, setUnplaced] = useState<Unplaced | null>(null);

  async function goToCode(code: string): Promise<void> {
    const product = await database.read((sql) => findProductWithCode(sql, code));
    const { plan, selection } = editorState();
    const place = plan && product && nextPlaceOf(plan, product.id, selection?.id);
    setUnplaced(place ? null : { code, product });
    if (place) selectAndReveal({ kind: 'position', id: place.positionId }, true);
    if (place && place.count > 1) showToast({ text: t('scanning.placeOf', { n: place.number, of: place.count }) });
    else hideToast();
  }

  const scan = (code: string): void => void goToCode(code).catch(showFailure);
  useHardwareScanner(scan, unplaced !== null);
  return { scan, unplaced, dismiss: () => setUnplaced(null) };
}
