// Starts the development server and Metro. Ctrl-C, or the exit of either, stops both.
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import { DEFAULT_APP_PORT, getDevPorts } from '../dev/ports';

const { values: flags } = parseArgs({
  options: {
    live: { type: 'boolean' },
    phone: { type: 'boolean' },
    'no-ticker': { type: 'boolean' },
  },
});
const ports = getDevPorts(Number(process.env.PORT ?? DEFAULT_APP_PORT));

if (!existsSync('server/.venv')) {
  console.error('server/.venv does not exist. Run `(cd server && poetry install)` first.');
  process.exit(1);
}

const serverArguments = [`--port ${ports.api}`];
if (flags.live) serverArguments.push('--live');
if (flags.phone) serverArguments.push('--host 0.0.0.0');
if (flags['no-ticker']) serverArguments.push('--no-ticker');

const expoArguments = flags.phone ? 'dev/phone --dev-client' : 'dev --web --localhost';

console.log(`App: http://localhost:${ports.app}`);
console.log(`API: http://localhost:${ports.api}/docs`);

const { result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: `.venv/bin/python -m dev ${serverArguments.join(' ')}`,
    },
    {
      name: 'app',
      command: `expo start ${expoArguments} --port ${ports.app}`,
      // Without these, the Expo CLI contacts Expo's servers and opens a browser.
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);

result.catch(() => process.exit(1));
