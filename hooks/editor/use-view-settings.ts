import { useStore } from 'zustand';

import { viewSettingsRead, viewSettingsStore, type ViewSettings } from '@/services/settings/view-settings.store';

export function useViewSettings<T>(pick: (settings: ViewSettings) => T): T {
  return useStore(viewSettingsStore, pick);
}

export function useViewSettingsRead(): boolean {
  return useStore(viewSettingsRead);
}

export function changeViewSettings(patch: Partial<ViewSettings>): void {
  viewSettingsStore.setState(patch);
}
