/** Exports the production iOS and Android bundles, and fails if one contains a file from dev/ or test/. */
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = resolve('.local/bundles');

execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    cwd: 'app',
    env: { ...process.env, API_URL: 'https://runback.example', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

for (const platform of PLATFORMS) {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(directory, sourceMapName), 'utf8'));

  assert(
    sources.includes('/app/App.tsx'),
    `The ${platform} source map does not list paths from the repository root`,
  );
  assert.deepEqual(
    sources.filter((path) => /^\/(dev|test|bench)\//.test(path)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
}
