import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { lowerShield, SHIELD_REACH, useTapShield } from '@/hooks/ui/use-tap-shield';

const DOUBLE_TAP_MS = 400;
/** Android's gestures reach through a view that has no background. */
const ALL_BUT_CLEAR = 'rgba(255, 255, 255, 0.01)';

/** Draws the patch of `raiseShield`, above everything else. */
export function TapShield(): ReactElement | null {
  const spot = useTapShield((state) => state.spot);

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(lowerShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  if (!spot) return null;
  return (
    <View
      testID="tap-shield"
      className="web:select-none"
      style={{
        position: 'absolute',
        left: spot.x - SHIELD_REACH,
        top: spot.y - SHIELD_REACH,
        width: 2 * SHIELD_REACH,
        height: 2 * SHIELD_REACH,
        backgroundColor: ALL_BUT_CLEAR,
      }}
    />
  );
}
