import { createRequiredTextSchema, EmailSchema, EpochMsSchema, IdSchema } from '@landau/domain';
import * as v from 'valibot';

test.each([
  [' Driver@Example.com ', 'driver@example.com'],
  ['\u202adriver@example.com\u202c', 'driver@example.com'],
  ['driver＠example.com', 'driver@example.com'],
  ['O’Brien+work@example.co.uk', "o'brien+work@example.co.uk"],
])('EmailSchema reads %j as %j', (text, expected) => {
  expect(v.parse(EmailSchema, text)).toBe(expected);
});

test.each(['', 'driver', 'driver@example', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  'EmailSchema refuses %j',
  (text) => {
    expect(v.is(EmailSchema, text)).toBe(false);
  },
);

test.each(['a', 'V1StGXR8_Z5jdHi6B-myT', 'a'.repeat(128)])('IdSchema accepts %j', (id) => {
  expect(v.is(IdSchema, id)).toBe(true);
});

test.each(['', 'a/b', '..', 'a b', 'a\n', '__name__', 'a'.repeat(129)])('IdSchema refuses %j', (id) => {
  expect(v.is(IdSchema, id)).toBe(false);
});

test('EpochMsSchema drops a fraction of a millisecond', () => {
  expect(v.parse(EpochMsSchema, 1000.75)).toBe(1000);
});

test.each([-1, NaN, Infinity, 1e15, '1000'])('EpochMsSchema refuses %p', (value) => {
  expect(v.is(EpochMsSchema, value)).toBe(false);
});

test.each([
  [' abc ', true],
  ['🚗🚗🚗', true],
  ['abcd', false],
  [' \n', false],
])('required text of at most 3 characters accepts %j: %s', (text, expected) => {
  expect(v.is(createRequiredTextSchema(3), text)).toBe(expected);
});
