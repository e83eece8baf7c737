import { UpstreamButton } from './UpstreamButton';

export function ReportScenarios() {
  return (
    <fieldset>
      <legend>Reports</legend>
      <UpstreamButton label="Fail the next report" path="/scenario/report-failure" />
    </fieldset>
  );
}
