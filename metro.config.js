const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release inlines the EXPO_PUBLIC_ variables, but Metro's cache key omits them and would keep a previous build's values.
const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify([config.cacheVersion, publicVariables.sort()]);

// Babel's module transform, which is React Native's default, compiles to about 0.2 MB less bytecode than Expo's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
