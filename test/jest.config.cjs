/** Runs the app's component tests under jest-expo's iOS and Android presets. */
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const NATIVE_MODULES_DIRECTORY = join(__dirname, 'components/nativeModules');
const UNTRANSPILED_PACKAGES =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|standard-navigation|p-limit|yocto-queue|react-error-boundary';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: join(__dirname, '..'),
    roots: ['<rootDir>/app', '<rootDir>/test/components'],
    testMatch: ['**/*.test.ts?(x)'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: join(__dirname, '../app/babel.config.js'),
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES})`],
    // The preset has no XMLHttpRequest, so axios uses its Node.js adapter to reach the server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: readdirSync(NATIVE_MODULES_DIRECTORY).map((name) =>
      join(NATIVE_MODULES_DIRECTORY, name),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './components/startServer.cjs',
  globalTeardown: './components/stopServer.cjs',
  testTimeout: 120_000,
  maxWorkers: 2,
};
