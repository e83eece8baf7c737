import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/theme';

import { OfflineBanner } from '../feedback/OfflineBanner';

/** The root of a screen: background, safe area, keyboard avoidance and the offline banner. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <OfflineBanner />
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
