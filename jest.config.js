const tsx = require('tsx/cjs/api');

const { setEmulatorEnvironment } = tsx.require('./dev/backend/environment.ts', __filename);

// Workers inherit the environment, so no test can reach a real Firebase project.
setEmulatorEnvironment();

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nanoid',
];

function getTestMatch(directories) {
  return directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`);
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testMatch: getTestMatch(directories),
    // With `isServer`, babel-preset-expo compiles for Node and leaves `process.env` unchanged.
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'babel-jest', isServer: true } }] },
    transformIgnorePatterns: ['/node_modules/(?!nanoid/)'],
    moduleNameMapper: SOURCE_ALIAS,
  };
}

function createAppProject(name, platform, directories) {
  return {
    displayName: `${name}-${platform}`,
    preset: `jest-expo/${platform}`,
    testMatch: getTestMatch(directories),
    testEnvironment: '<rootDir>/test/support/jest/environment.js',
    resolver: '<rootDir>/test/support/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...SOURCE_ALIAS, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
}

module.exports = {
  // Emulator tests mostly wait, so this also suits a machine with two cores.
  maxWorkers: 3,
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['domain', 'services', 'dev', 'config']),
    createAppProject('screens', 'ios', ['screens', 'native']),
    // The Android preset runs only what differs by platform, and the acceptance checks.
    createAppProject('screens', 'android', ['screens/platform', 'native']),

    // These need the emulators.
    createNodeProject('rules', ['rules']),
    createNodeProject('functions', ['functions', 'scripts']),
    createAppProject('app', 'ios', ['app']),
    createAppProject('app', 'android', ['app/acceptance']),
    createNodeProject('indexes', ['indexes']),
    createNodeProject('preview', ['preview']),
  ],
};
