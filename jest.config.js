const tsx = require('tsx/cjs/api');

const { setEmulatorEnvironment } = tsx.require('./dev/backend/environment.ts', __filename);

// Workers inherit the environment, so no test can reach a real Firebase project.
setEmulatorEnvironment();

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };
const RETRY_SETUP = '<rootDir>/test/support/jest/retry.ts';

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

function createAppProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: getTestMatch(['app', 'native']),
    testEnvironment: '<rootDir>/test/support/jest/environment.js',
    resolver: '<rootDir>/test/support/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest/setup.ts', RETRY_SETUP],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: { ...SOURCE_ALIAS, '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  };
}

module.exports = {
  // All workers share one set of emulators, which needs processor time too.
  maxWorkers: 2,
  testTimeout: 120_000,
  projects: [
    createNodeProject('unit', ['domain', 'services', 'dev', 'config']),
    createNodeProject('rules', ['rules']),
    { ...createNodeProject('functions', ['functions', 'scripts']), setupFilesAfterEnv: [RETRY_SETUP] },
    createAppProject('ios'),
    createAppProject('android'),
    { ...createNodeProject('preview', ['preview']), setupFilesAfterEnv: [RETRY_SETUP] },
  ],
};
