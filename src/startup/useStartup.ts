import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { AppDependencies } from '@/dependencies';
import type { AppServices } from '@/services/appServices';

import { createServices } from './createServices';
import { loadFonts } from './loadFonts';

/** Returns null until start-up ends. A failure is thrown to the nearest error boundary. */
export function useStartup(dependencies: AppDependencies): AppServices | null {
  const [services, setServices] = useState<AppServices | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    Promise.all([createServices(dependencies), loadFonts()])
      .then(([createdServices]) => setServices(createdServices), setError)
      .finally(hideSplashScreen);
  }, [dependencies]);

  if (error) throw error;
  return services;
}
