// Fixtures for tests that run against the emulators. They do not import firebase-admin, so they also load under the
// React Native presets.
export * from './documents';
export * from './journeys';
export * from './operator-systems';
export * from './users';
export * from './wait-until';
