import { parseFirebaseConfig } from '@/config/firebase-config';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'AIza-example_key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'landau-1a2b3',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west2',
};

test('parseFirebaseConfig trims pasted values', () => {
  const config = parseFirebaseConfig({ ...VARIABLES, EXPO_PUBLIC_FIREBASE_PROJECT_ID: ' landau-1a2b3\n' });

  expect(config).toEqual({ apiKey: 'AIza-example_key', projectId: 'landau-1a2b3', functionsRegion: 'europe-west2' });
});

test.each(Object.keys(VARIABLES))('parseFirebaseConfig names an empty %s', (name) => {
  expect(() => parseFirebaseConfig({ ...VARIABLES, [name]: '' })).toThrow(`${name} is not set`);
});

test('parseFirebaseConfig names every missing variable in one error', () => {
  expect(() => parseFirebaseConfig({})).toThrow(new RegExp(Object.keys(VARIABLES).join(' is not set; ')));
});

test('parseFirebaseConfig names a malformed variable and its value', () => {
  expect(() => parseFirebaseConfig({ ...VARIABLES, EXPO_PUBLIC_FUNCTIONS_REGION: 'London' })).toThrow(
    'EXPO_PUBLIC_FUNCTIONS_REGION must be a region such as europe-west2, received "London"',
  );
});
