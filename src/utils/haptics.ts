import { selectionAsync } from 'expo-haptics';

/** The light feedback for tabs, toggles and saves. */
export function triggerHaptic(): void {
  void selectionAsync();
}
