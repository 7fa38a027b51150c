import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, TextInput, View, type LayoutChangeEvent } from 'react-native';

/** Room for the field's error. */
const BELOW_FIELD = 48;

/** A sheet's scrolling body. The keyboard shortens a tall one, and iOS alone then leaves the focused field out of view. */
export function SheetScroller({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (!hasShrunk || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + BELOW_FIELD - layout.height);
      if (y > 0) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? revealField : undefined}
    >
      <View ref={content} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
