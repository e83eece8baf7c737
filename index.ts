import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceDependencies } from '@/device/createDeviceDependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const dependencies = createDeviceDependencies(apiUrl.replace(/\/$/, ''));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { dependencies }));
