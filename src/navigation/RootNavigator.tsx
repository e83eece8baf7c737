import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';

import { AppEffects } from '@/startup/AppEffects';

import { linking } from './linking';
import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer linking={linking} theme={theme}>
      <AppEffects />
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
