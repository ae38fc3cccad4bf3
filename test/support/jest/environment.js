const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Saves Node's `fetch` before Expo replaces it with one that needs a native module. setup.ts restores it. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeFetch = fetch;
  }
};
