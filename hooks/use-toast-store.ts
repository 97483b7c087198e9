import { create } from 'zustand';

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
