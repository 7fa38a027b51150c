import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  kind?: 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useShownToast = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

/** Replaces the toast on screen. */
export function showToast(toast: ToastMessage): void {
  useShownToast.setState({ toast });
}

export function hideToast(): void {
  useShownToast.setState({ toast: null });
}

export function showFailure(error: Error): void {
  showToast({ kind: 'error', text: error.message });
}
