/** @jsxImportSource react */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colours } from '@/constants/theme';
import { handleCentre, handlesOf } from '@/domain/editing';
import { boxInPlan } from '@/domain/layout';
import { useSelectedPlace } from '@/hooks/editor/use-editor';
import { frame } from './drawing';
import { Patch } from './Patch';

const HANDLE = 18;

/** The outline and resize handles of the selected item. */
export function SelectionFrame({ scale }: { scale: number }): ReactElement | null {
  const place = useSelectedPlace();
  if (!place) return null;
  const box = boxInPlan(place);
  return (
    <>
      <Patch testID="selection" style={[styles.outline, frame(box, scale)]} />
      {handlesOf(place).map((edge) => {
        const { x, y } = handleCentre(box, edge, scale);
        const at = { left: x * scale - HANDLE / 2, bottom: y * scale - HANDLE / 2 };
        return <Patch key={edge} testID={`handle-${edge}`} style={[styles.handle, at]} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderRadius: 2,
    outlineColor: colours.brand.DEFAULT,
    outlineStyle: 'solid',
    outlineWidth: 2.5,
    outlineOffset: 1,
  },
  handle: {
    width: HANDLE,
    height: HANDLE,
    borderRadius: HANDLE / 2,
    backgroundColor: colours.card,
    borderColor: colours.brand.DEFAULT,
    borderWidth: 3,
  },
});
