import type { AppStateStatus } from 'react-native';

type Listener = (state: AppStateStatus) => void;

const listeners = new Set<Listener>();

/** React Native's AppState, which a test changes as the system would. */
export const appState = {
  currentState: 'active' as AppStateStatus,
  addEventListener(type: string, listener: Listener) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  changeTo(state: AppStateStatus) {
    appState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  },
};
