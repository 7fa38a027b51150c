import { useShallow } from 'zustand/react/shallow';

import { addressOf, type Address } from '@/domain/layout';
import { selectedPlace, useEditor } from '@/hooks/editor/use-editor';
import type { EditorState } from '@/services/editor/editor.state';

function selectedAddress(state: EditorState): Address | null {
  const place = selectedPlace(state);
  return state.plan && place && addressOf(state.plan, place);
}

/** It is read part by part, so that it changes only when the selection stands somewhere else. */
export function useSelectedAddress(): Address | null {
  const segment = useEditor((state) => selectedAddress(state)?.segment);
  const fixture = useEditor(useShallow((state) => selectedAddress(state)?.fixture));
  const position = useEditor(useShallow((state) => selectedAddress(state)?.position));
  return segment ? { segment, fixture, position } : null;
}
