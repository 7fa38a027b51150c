import type { ViewProps } from 'react-native';

export function activation(onActivate: () => void): ViewProps {
  // A click that no pointer made comes from the keyboard or a screen reader.
  const onClick = (event: MouseEvent): unknown => event.detail === 0 && onActivate();
  return { role: 'button', onClick } as ViewProps;
}
