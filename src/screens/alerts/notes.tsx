import type { PropsWithChildren } from 'react';

import { Callout } from '@/components/Callout';
import { Text } from '@/components/Text';

export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="textTertiary">
      {children}
    </Text>
  );
}

/** Reports a state in which no alert can arrive. */
export function Warning({ children }: PropsWithChildren) {
  return (
    <Callout icon="alert-circle" iconColor="high">
      {children}
    </Callout>
  );
}
