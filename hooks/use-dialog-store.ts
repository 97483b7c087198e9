import { create } from 'zustand';

export interface DialogContent {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogStore {
  dialog: (DialogContent & { resolve(isConfirmed: boolean): void }) | null;
  /** Shows the dialog, and resolves to false when it is cancelled or dismissed. */
  requestConfirmation(content: DialogContent): Promise<boolean>;
  closeDialog(isConfirmed: boolean): void;
}

export const useDialogStore = create<DialogStore>((set, get) => ({
  dialog: null,
  requestConfirmation(content) {
    get().dialog?.resolve(false);
    return new Promise((resolve) => set({ dialog: { ...content, resolve } }));
  },
  closeDialog(isConfirmed) {
    get().dialog?.resolve(isConfirmed);
    set({ dialog: null });
  },
}));

export const { requestConfirmation } = useDialogStore.getState();
