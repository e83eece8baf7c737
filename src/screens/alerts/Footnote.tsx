import type { PropsWithChildren } from 'react';

import { Text } from '@/components/Text';

export function Footnote({ children }: PropsWithChildren) {
  return (
    <Text variant="caption" color="textTertiary">
      {children}
    </Text>
  );
}
