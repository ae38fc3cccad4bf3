// Fixtures that render the whole <App> against the emulators.
export * from './app-actions';
export * from './fake-platform';
export * from './test-phone';
