import { SettingSelect } from './SettingSelect';
import { browserStore, storeSetting } from '../fakes/store/browserStore';

export function StoreScenarios() {
  return (
    <fieldset>
      <legend>Billing</legend>
      <SettingSelect label="Store result" setting={storeSetting} />
      <div>
        <button onClick={() => browserStore.approvePendingPurchase()}>
          Approve pending purchase
        </button>{' '}
        <button onClick={() => browserStore.expireSubscription()}>End subscription</button>
      </div>
    </fieldset>
  );
}
