import '@/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen } from '@/components/feedback/CrashScreen';
import { DialogHost } from '@/components/feedback/DialogHost';
import { NoticeHost } from '@/components/feedback/NoticeHost';
import { type AppDependencies, DependenciesContext } from '@/dependencies';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/appServices';
import { useStartup } from '@/startup/useStartup';
import { useThemeName } from '@/theme';

interface AppProps {
  dependencies: AppDependencies;
}

function AppContent({ dependencies }: AppProps) {
  const services = useStartup(dependencies);
  if (!services) return null;

  return (
    <DependenciesContext value={dependencies}>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <RootNavigator />
        </QueryClientProvider>
      </ServicesContext>
    </DependenciesContext>
  );
}

export function App({ dependencies }: AppProps) {
  const themeName = useThemeName();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <AppContent dependencies={dependencies} />
        </ErrorBoundary>
        <DialogHost />
        <NoticeHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
