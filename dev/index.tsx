import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { App } from '@/App';
import { setAppearance } from '@/stores/preferencesStore';

import { createBrowserDependencies } from './createBrowserDependencies';
import { PreviewFrame } from './preview/PreviewFrame';
import { reinstallApp, REINSTALL_PATH } from './preview/reinstallApp';
import { suppressDragClicks } from './preview/suppressDragClicks';
import { createScenarioSetting } from './scenario/scenarioSetting';

const MIN_FRAME_WINDOW_WIDTH = 900;

// The screenshot run sets this. A choice made in Settings overrides it.
const initialAppearanceSetting = createScenarioSetting('initialAppearance', ['dark', 'light']);

if (location.pathname === REINSTALL_PATH) {
  void reinstallApp();
} else if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
  registerRootComponent(PreviewFrame);
} else {
  // A phone detaches inactive tabs by default, and a browser does not.
  enableScreens();
  suppressDragClicks();
  setAppearance(initialAppearanceSetting.getValue());
  const dependencies = createBrowserDependencies();
  registerRootComponent(() => <App dependencies={dependencies} />);
}
