export const SCENARIO_KEY_PREFIX = 'scenario.';

export interface ScenarioSetting<Value extends string> {
  values: readonly Value[];
  getValue(): Value;
  setValue(value: Value): void;
}

/**
 * A choice that a fake reads and that the scenario panel or a browser test writes. It is kept in
 * localStorage, which the panel and the app's iframe share. The first of `values` is the default.
 */
export function createScenarioSetting<const Value extends string>(
  name: string,
  values: readonly [Value, ...Value[]],
): ScenarioSetting<Value> {
  const key = SCENARIO_KEY_PREFIX + name;
  return {
    values,
    getValue: () => (localStorage.getItem(key) as Value | null) ?? values[0],
    setValue: (value) => localStorage.setItem(key, value),
  };
}
