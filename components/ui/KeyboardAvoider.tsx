import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

/** Ends its children above the keyboard. React Native's view knows only its place in its parent, so this tells it the rest. */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const measure = (): void => frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) => setTop(pageY));
  return (
    <View ref={frame} onLayout={measure} style={{ flex: 1 }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
