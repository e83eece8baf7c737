import { SettingSelect } from './SettingSelect';
import { notificationSetting } from '../fakes/notifications/browserNotifications';

export function AlertScenarios() {
  return (
    <fieldset>
      <legend>Alerts</legend>
      <SettingSelect label="Notifications" setting={notificationSetting} />
      <p>
        Turn alerts on in Settings, then publish an item. A story is pushed once, so change the
        headline each time. With “tapped”, a push opens its article.
      </p>
    </fieldset>
  );
}
