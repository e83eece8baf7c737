import { useCachedNews } from '@/hooks/useCachedNews';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

/** Runs the hooks that work for the whole app, whichever screen is open. */
export function AppEffects() {
  useLiveUpdates();
  useCachedNews();
  return null;
}
