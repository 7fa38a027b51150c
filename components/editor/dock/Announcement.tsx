import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text` whenever it changes. */
export function Announcement({ text }: { text: string }): null {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return null;
}
