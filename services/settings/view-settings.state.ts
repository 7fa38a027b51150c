import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/camera/view';

const viewSettings = z.object({
  showImages: z.boolean(),
  showLabels: z.boolean(),
  activeRuleId: z.string().nullable(),
  /** 1 is 100%. Null fits the whole planogram. */
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM).nullable(),
});

export type ViewSettings = z.output<typeof viewSettings>;

const USUAL: ViewSettings = { showImages: true, showLabels: true, activeRuleId: null, zoom: null };

/** True once the stored settings have been read, or have failed to be. */
export const viewSettingsRead = createStore(() => false);

/** Kept on this device only. */
export const viewSettingsState = createStore<ViewSettings>()(
  persist(() => USUAL, {
    name: 'view-settings',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => viewSettingsRead.setState(true),
    merge: (stored) => viewSettings.catch(USUAL).parse(stored),
  }),
);
