const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A release inlines the EXPO_PUBLIC_ variables, but Metro's cache key omits them and would keep a previous build's values.
const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify([config.cacheVersion, publicVariables.sort()]);

module.exports = config;
