// The Firestore emulator occasionally drops a stream or times out on a lock. The first error is still printed.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
