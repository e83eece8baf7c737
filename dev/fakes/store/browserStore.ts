import { FakeStore, STORAGE_KEY, STORE_SCENARIOS } from './FakeStore';
import { createScenarioSetting } from '../../scenario/scenarioSetting';

export const storeSetting = createScenarioSetting('store', STORE_SCENARIOS);

export const browserStore = new FakeStore(localStorage, storeSetting.getValue);

// The scenario panel changes the subscription from the parent window.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) browserStore.notifyListeners();
});
