import { create } from 'zustand';

export type Appearance = 'dark' | 'light' | 'system';

interface PreferencesState {
  appearance: Appearance;
  isGroupingStories: boolean;
}

export const usePreferencesStore = create<PreferencesState>(() => ({
  appearance: 'dark',
  isGroupingStories: true,
}));

export function setAppearance(appearance: Appearance): void {
  usePreferencesStore.setState({ appearance });
}

export function setStoryGrouping(isGroupingStories: boolean): void {
  usePreferencesStore.setState({ isGroupingStories });
}
