import { AlertScenarios } from './AlertScenarios';
import { NewsScenarios } from './NewsScenarios';
import { ReportScenarios } from './ReportScenarios';
import { SettingSelect } from './SettingSelect';
import { StoreScenarios } from './StoreScenarios';
import { connectionSetting } from '../fakes/browserNetwork';

export function ScenarioPanel({ onReinstall }: { onReinstall: () => void }) {
  return (
    <aside className="scenario-panel">
      <h1>Scenarios</h1>
      <p>
        These controls drive the development fakes. They are not part of the app. In the phone,
        Shift and the wheel scroll sideways.
      </p>
      <NewsScenarios />
      <AlertScenarios />
      <StoreScenarios />
      <ReportScenarios />
      <fieldset>
        <legend>Phone</legend>
        <SettingSelect label="Connection" setting={connectionSetting} />
        <div>
          <button onClick={onReinstall}>Reinstall the app</button>
        </div>
      </fieldset>
    </aside>
  );
}
