import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addPosition, stockTarget } from '@/domain/editing';
import { stockable } from '@/domain/editing/stock-target';
import type { FixturePlace } from '@/domain/layout';
import { isValidGtin, type Product } from '@/domain/rows';
import { useWorkspace } from '@/hooks/session/use-workspace';
import { currentEditor, type EditorState } from '@/services/editor/editor.state';
import { findProductWithCode } from '@/services/editor/product-code.queries';

import { editorState, selectAndReveal, selectedPlace } from './use-editor';
import { useEdits } from './use-edits';

/** As at a till: `5012345678900*3` is three facings of that product. */
const CODE_AND_FACINGS = /^(.*?)\s*(?:\*\s*(\d*))?$/s;

/** What was typed, without any count of facings. */
export function soughtIn(typed: string): string {
  return CODE_AND_FACINGS.exec(typed.trim())?.[1] ?? '';
}

export function pickerTarget(state: EditorState): FixturePlace | null {
  return state.plan && stockTarget(state.plan, selectedPlace(state));
}

export function openPicker(): void {
  const target = pickerTarget(editorState());
  currentEditor.setState({ isPicking: true, sheet: null });
  if (target && target.fixture !== selectedPlace(editorState())?.fixture) {
    selectAndReveal({ kind: 'fixture', id: target.fixture.fixture.id });
  }
}

export function closePicker(): void {
  currentEditor.setState({ isPicking: false });
}

export function setPickerQuery(pickerQuery: string): void {
  currentEditor.setState({ pickerQuery });
}

interface Picker {
  /** How many facings the next product gets. */
  facings: number;
  setFacings: (facings: number) => void;
  /** Why the last product was not added. */
  refusal: string | null;
  pick: (product: Product) => void;
  /** Adds the product whose exact code has been typed. */
  enter: () => Promise<void>;
  /** Goes to the fixture after or before the target, and round at the ends. */
  walk: (step: 1 | -1) => void;
}

export function usePicker(): Picker {
  const { t } = useTranslation();
  const { database } = useWorkspace();
  const edits = useEdits();
  const [facings, setFacings] = useState(1);
  const [refusal, setRefusal] = useState<string | null>(null);
  const lastAddedId = useRef<string>(undefined);

  function add(product: Product, facingsWide: number, target: FixturePlace | null): void {
    if (!target) return;
    const given = { facingsWide, afterId: lastAddedId.current };
    edits.submit((plan, newId) => addPosition(plan, target.fixture.fixture.id, product, newId, given));
    lastAddedId.current = editorState().selection?.id;
    setRefusal(null);
  }

  function pick(product: Product): void {
    try {
      add(product, facings, pickerTarget(editorState()));
    } catch (error) {
      setRefusal((error as Error).message);
    }
  }

  async function addTyped(): Promise<void> {
    const typed = editorState().pickerQuery;
    const target = pickerTarget(editorState());
    const [, code, count] = CODE_AND_FACINGS.exec(typed.trim()) ?? [];
    if (!code) return;
    // A scanner may start on the next code before this one has been looked up.
    setPickerQuery('');
    const product = await database.read((sql) => findProductWithCode(sql, code));
    if (product) add(product, count ? Number(count) : facings, target);
    else if (isValidGtin(code)) setRefusal(t('editorSheets.picker.unknownCode', { code }));
    else if (editorState().pickerQuery === '') setPickerQuery(typed);
  }

  function walk(step: 1 | -1): void {
    const { plan } = editorState();
    const all = plan ? stockable(plan) : [];
    const target = pickerTarget(editorState());
    const next = all.at((all.findIndex(({ fixture }) => fixture === target?.fixture) + step) % all.length);
    if (next) selectAndReveal({ kind: 'fixture', id: next.fixture.fixture.id });
    setRefusal(null);
  }

  const enter = (): Promise<void> => addTyped().catch(({ message }: Error) => setRefusal(message));
  return { facings, setFacings, refusal, pick, enter, walk };
}
