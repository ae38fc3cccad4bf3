const path = require('node:path');

// The Jest resolver selects Firebase's Node build, which lacks `getReactNativePersistence`. Metro selects this one.
const manifestPath = require.resolve('@firebase/auth/package.json');
module.exports = require(path.join(path.dirname(manifestPath), require(manifestPath)['react-native']));
