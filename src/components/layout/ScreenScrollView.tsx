import { ScrollView, type ScrollViewProps } from 'react-native';

import { useScrollContentStyle } from '@/hooks/useScrollContentStyle';
import { spacing } from '@/theme';

/** The scrolling body of a screen, with its margins and a gap between its children. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScrollViewProps) {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, { gap: spacing.md }, contentContainerStyle]}
      {...props}
    />
  );
}
