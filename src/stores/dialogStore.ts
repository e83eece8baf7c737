import { create } from 'zustand';

export interface DialogOptions {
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
  resolveAnswer: ((isConfirmed: boolean) => void) | null;
}

export const useDialogStore = create<DialogState>(() => ({
  isVisible: false,
  options: null,
  resolveAnswer: null,
}));

export function answerDialog(isConfirmed: boolean): void {
  useDialogStore.getState().resolveAnswer?.(isConfirmed);
  useDialogStore.setState({ isVisible: false, resolveAnswer: null });
}

/** Resolves to true when the user confirms. A dialog that is still open is cancelled. */
export function showDialog(options: DialogOptions): Promise<boolean> {
  answerDialog(false);
  return new Promise((resolveAnswer) => {
    useDialogStore.setState({ isVisible: true, options, resolveAnswer });
  });
}
