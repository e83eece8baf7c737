import { create } from 'zustand';

interface AlertSyncState {
  /** The JSON of the preferences that the server holds, or null if that is unknown. */
  syncedJson: string | null;
  isWaitingToSync: boolean;
  hasRegistrationError: boolean;
}

export const useAlertSyncStore = create<AlertSyncState>(() => ({
  syncedJson: null,
  isWaitingToSync: false,
  hasRegistrationError: false,
}));
