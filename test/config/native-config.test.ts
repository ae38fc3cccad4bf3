import { execFileSync } from 'node:child_process';

function introspectConfig(variables = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...variables,
      },
      stdio: 'pipe',
    },
  );
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return { config, ...ios, ...android, manifest: android.manifest.manifest };
}

function getMetadata(manifest, name) {
  return manifest.application[0]['meta-data'].find(({ $ }) => $['android:name'] === name)?.$['android:value'];
}

describe('with no variables set', () => {
  let result;

  beforeAll(() => {
    result = introspectConfig();
  });

  test.each(['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription'])(
    '%s says that sharing is limited to a trip',
    (key) => {
      expect(result.infoPlist[key]).toMatch(/^Landau .* trip/);
    },
  );

  test('iOS has the location background mode', () => {
    expect(result.infoPlist.UIBackgroundModes).toContain('location');
  });

  test('iOS has the push entitlement', () => {
    expect(result.entitlements).toHaveProperty('aps-environment');
  });

  test('iOS can query the navigation apps and the dialler', () => {
    expect(result.infoPlist.LSApplicationQueriesSchemes).toEqual(['comgooglemaps', 'waze', 'tel']);
  });

  test('iOS disallows cleartext requests', () => {
    expect(result.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('iOS follows the system appearance', () => {
    expect(result.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('Android requests only the permissions that the app uses', () => {
    const permissions = result.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('Android can query the navigation apps and the dialler', () => {
    const schemes = result.manifest.queries[0].intent.map(({ data }) => data[0].$['android:scheme']);

    expect(schemes).toEqual(['https', 'geo', 'google.navigation', 'waze', 'tel']);
  });

  test('Android excludes the app from backups', () => {
    expect(result.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("Gradle has notifee's Maven repository", () => {
    const { value } = result.gradleProperties.find(({ key }) => key === 'android.extraMavenRepos');

    expect(JSON.parse(value)).toEqual([{ url: '../../node_modules/@notifee/react-native/android/libs' }]);
  });

  test('the manifest has no Google Maps key', () => {
    expect(getMetadata(result.manifest, 'com.google.android.geo.API_KEY')).toBeUndefined();
  });
});

describe('with the optional variables set', () => {
  let result;

  beforeAll(() => {
    result = introspectConfig({
      EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: 'maps-key',
      GOOGLE_SERVICES_FILE: './google-services.json',
    });
  });

  test('the manifest has the Google Maps key', () => {
    expect(getMetadata(result.manifest, 'com.google.android.geo.API_KEY')).toBe('maps-key');
  });

  test('Android has the Google services file', () => {
    expect(result.config.android.googleServicesFile).toBe('./google-services.json');
  });
});

test('a production build fails and names the missing variable', () => {
  const variables = {
    NODE_ENV: 'production',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west2',
  };

  expect(() => introspectConfig(variables)).toThrow('EXPO_PUBLIC_FIREBASE_PROJECT_ID is not set');
});
