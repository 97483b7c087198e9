import { create } from 'zustand';

import { getErrorMessage } from '@/utils/error-message';
import { i18n } from '@/utils/i18n';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

interface ToastStore {
  toast: ToastContent | null;
  /** Replaces the toast on screen, if any. */
  showToast(toast: ToastContent): void;
  hideToast(): void;
}

export const useToastStore = create<ToastStore>((set) => ({
  toast: null,
  showToast: (toast) => set({ toast }),
  hideToast: () => set({ toast: null }),
}));

export const { showToast } = useToastStore.getState();

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(i18n.t, error) });
}
