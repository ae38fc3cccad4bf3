import { getErrorMessage } from '../../dev/backend/emulator-output';

test.each([
  'Error: Could not start Firestore Emulator, port taken.',
  '⬢  functions: Failed to load function definition from source',
  '⚠  functions: Your function was killed because it raised an unhandled error.',
  '⚠  firestore.rules:12:3 - ERROR Unexpected token',
  '>  TypeError: Cannot read properties of undefined',
])('%j is an error', (line) => {
  expect(getErrorMessage(line)).toBe(line);
});

test("a function's structured error is reduced to its message", () => {
  expect(getErrorMessage('>  {"severity":"ERROR","message":"Unhandled error"}')).toBe('functions: Unhandled error');
});

test.each([
  'i  functions: Beginning execution of "us-central1-acceptOffer"',
  '>  {"severity":"DEBUG","message":"Callable request verification passed"}',
  '⬢  emulators: firebase-tools will drop support for Java version < 21 soon',
])('%j is not an error', (line) => {
  expect(getErrorMessage(line)).toBeNull();
});
