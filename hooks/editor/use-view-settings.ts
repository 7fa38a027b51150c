import { useStore } from 'zustand';

import { viewSettingsRead, viewSettingsState, type ViewSettings } from '@/services/settings/view-settings.state';

export function useViewSettings<T>(pick: (settings: ViewSettings) => T): T {
  return useStore(viewSettingsState, pick);
}

export function useViewSettingsRead(): boolean {
  return useStore(viewSettingsRead);
}

export function changeViewSettings(patch: Partial<ViewSettings>): void {
  viewSettingsState.setState(patch);
}
