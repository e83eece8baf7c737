import { NOTIFICATION_SCENARIOS, UpstreamNotifications } from './UpstreamNotifications';
import { UPSTREAM_URL } from '../../preview/serverUrls';
import { createScenarioSetting } from '../../scenario/scenarioSetting';
import { browserSecureStore } from '../browserSecureStore';

export const notificationSetting = createScenarioSetting('notifications', NOTIFICATION_SCENARIOS);

export const browserNotifications = new UpstreamNotifications(
  UPSTREAM_URL,
  browserSecureStore,
  notificationSetting.getValue,
);
