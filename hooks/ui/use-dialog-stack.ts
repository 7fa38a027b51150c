import { useId, useLayoutEffect } from 'react';
import type { ViewProps } from 'react-native';
import { create } from 'zustand';

import { raiseShield } from './use-tap-shield';

const useOpenDialogs = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Android has no modal view, so what lies under a dialog has to hide itself from the screen reader. */
function reachable(isOnTop: boolean): ViewProps {
  return {
    collapsable: false,
    accessibilityElementsHidden: !isOnTop,
    importantForAccessibility: isOnTop ? 'auto' : 'no-hide-descendants',
  };
}

/** The props of the view that holds the screens. */
export function useUnderDialogs(): ViewProps {
  return reachable(useOpenDialogs(({ ids }) => ids.length === 0));
}

/** Puts the caller on top of the open dialogs, and returns its view's props. It opens and closes behind the tap shield. */
export function useDialogLayer(): ViewProps {
  const id = useId();
  useLayoutEffect(() => {
    raiseShield();
    useOpenDialogs.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      raiseShield();
      useOpenDialogs.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
    };
  }, [id]);
  const isOnTop = useOpenDialogs(({ ids }) => !ids.includes(id) || ids.at(-1) === id);
  return { ...reachable(isOnTop), accessibilityViewIsModal: isOnTop, 'aria-modal': isOnTop };
}
