import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The store that each user in single-store mode has switched to on this device. */
export const storePins = createStore<Record<string, string>>()(
  persist(() => ({}), { name: 'store-pins', storage: createJSONStorage(() => AsyncStorage) }),
);
