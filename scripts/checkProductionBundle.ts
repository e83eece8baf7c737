// Reads the output of `expo export --source-maps` and fails if it holds development code.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE = /^\/dev\/|leaflet|react-native-web\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`${bundlePath}.map does not list /src/App.tsx`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${statSync(bundlePath).size} bytes of bytecode, no development code`);
}
