import { Screen } from '@/components/layout/Screen';
import { useIsPro } from '@/hooks/useEntitlement';

import { Dashboard } from './Dashboard';
import { LockedPreview } from './LockedPreview';
import { LockedHeader, StatusHeader } from './TensionHeader';

export function TensionScreen() {
  const isPro = useIsPro();
  return (
    <Screen>
      {isPro ? <StatusHeader /> : <LockedHeader />}
      {isPro ? <Dashboard /> : <LockedPreview />}
    </Screen>
  );
}
