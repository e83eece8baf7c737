import { create } from 'zustand';

interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Omit it for a dialog that only informs. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogState {
  isVisible: boolean;
  /** Outlives `isVisible`, so that the text stays in the dialog while it fades out. */
  options: DialogOptions | null;
  resolveResult: ((isConfirmed: boolean) => void) | null;
}

export const useDialogStore = create<DialogState>(() => ({
  isVisible: false,
  options: null,
  resolveResult: null,
}));

export function resolveDialog(isConfirmed: boolean): void {
  useDialogStore.getState().resolveResult?.(isConfirmed);
  useDialogStore.setState({ isVisible: false, resolveResult: null });
}

/** Resolves to true when the user confirms. A dialog that is still open is cancelled. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  resolveDialog(false);
  return new Promise((resolveResult) => {
    useDialogStore.setState({ isVisible: true, options, resolveResult });
  });
}
