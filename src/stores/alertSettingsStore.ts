import { create } from 'zustand';

import type { AlertThreshold, QuietHours } from '@/api/alerts';
import { type Region, REGIONS } from '@/api/types';

interface AlertSettings {
  /** `denied`: the user turned alerts on, and the system permission is missing. */
  status: 'off' | 'on' | 'denied';
  threshold: AlertThreshold;
  regions: Region[];
  hasPriority: boolean;
  isWatchlistOnly: boolean;
  hasQuietHours: boolean;
  quietHours: Omit<QuietHours, 'timeZone'>;
}

export const useAlertSettingsStore = create<AlertSettings>(() => ({
  status: 'off',
  threshold: 'critical',
  regions: [...REGIONS],
  // The server applies it only to a Pro install, so a purchase takes effect with no further step.
  hasPriority: true,
  isWatchlistOnly: false,
  hasQuietHours: false,
  quietHours: { startMinute: 22 * 60, endMinute: 7 * 60, allowsCritical: true },
}));

export function updateAlertSettings(changes: Partial<AlertSettings>): void {
  useAlertSettingsStore.setState(changes);
}

export function updateQuietHours(changes: Partial<AlertSettings['quietHours']>): void {
  useAlertSettingsStore.setState((state) => ({ quietHours: { ...state.quietHours, ...changes } }));
}
