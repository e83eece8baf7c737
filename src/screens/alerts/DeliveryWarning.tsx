import type { PropsWithChildren } from 'react';

import { Callout } from '@/components/feedback/Callout';

/** Reports a state in which no alert can arrive. */
export function DeliveryWarning({ children }: PropsWithChildren) {
  return (
    <Callout icon="alert-circle" iconColor="high">
      {children}
    </Callout>
  );
}
