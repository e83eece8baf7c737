import type { ScenarioSetting } from './scenarioSetting';

interface SettingSelectProps<Value extends string> {
  label: string;
  setting: ScenarioSetting<Value>;
}

export function SettingSelect<Value extends string>({ label, setting }: SettingSelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        defaultValue={setting.getValue()}
        onChange={(event) => setting.setValue(event.target.value as Value)}
      >
        {setting.values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}
