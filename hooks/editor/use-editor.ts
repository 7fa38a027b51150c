import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { findItem, type ItemRef, type Place } from '@/domain/layout';
import { currentEditor, type EditorState, type SheetName } from '@/services/editor/editor.state';

export type { SheetName };

/** Pick as little as will do: `plan` is a new object after every tap. */
export function useEditor<T>(pick: (state: EditorState) => T): T {
  return useStore(currentEditor, pick);
}

/** For event handlers, which need the state of now and no redraw. */
export function editorState(): EditorState {
  return currentEditor.getState();
}

export function selectedPlace({ plan, selection }: EditorState): Place | null {
  return plan && selection && findItem(plan, selection);
}

/** The selected item as it is drawn, with the fixture and segment that it lives in. */
export function useSelectedPlace(): Place | null {
  return useEditor(useShallow(selectedPlace));
}

export function select(selection: ItemRef | null): void {
  currentEditor.setState({ selection, step: null });
}

/** A visit always looks closely. */
export function selectAndReveal(item: ItemRef, isClose = false): void {
  currentEditor.setState(({ isVisiting }) => ({
    selection: item,
    step: null,
    reveal: { ...item, isClose: isClose || isVisiting },
  }));
}

export function openSheet(sheet: SheetName): void {
  currentEditor.setState({ sheet });
}

export function closeSheet(): void {
  currentEditor.setState({ sheet: null });
}
