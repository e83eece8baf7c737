import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, type TestApp } from './createTestApp';
import { setAppState } from './setAppState';

export const ALERT_CONTENT = {
  title: 'Critical · Europe',
  body: 'Strike hits port',
  data: { newsId: 'news-1', threat: 'critical' },
};

/** Advances fake time in steps, so that React renders between a timer and the one it causes. */
export async function advanceTime(durationMs = 100) {
  const stepCount = 10;
  for (let step = 0; step < stepCount; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / stepCount));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function launchWithAlertsOn(app = createTestApp()) {
  await app.launchAt('alerts');
  await pressControl('switch', /^Push alerts/);
  return app;
}

export function getSentPreferences({ server }: TestApp) {
  return server.listRequests('PUT /alerts/preferences').at(-1)?.body;
}

export async function returnFromBackground() {
  await setAppState('background');
  await setAppState('active');
  await advanceTime();
}
