const resolveReactNativeModule = require('@react-native/jest-preset/jest/resolver');
const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

const FIREBASE_PACKAGE = /^@?firebase\//;

module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options;

  // Firebase's React Native build needs XMLHttpRequest, which is a native module.
  if (FIREBASE_PACKAGE.test(request)) {
    return defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  return resolveWorkletsModule(request, {
    ...options,
    defaultResolver: (path, workletsOptions) => resolveReactNativeModule(path, { ...workletsOptions, defaultResolver }),
  });
};
