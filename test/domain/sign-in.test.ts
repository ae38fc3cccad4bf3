import { DAY_MS, getCodeRetryTime, HOUR_MS, MINUTE_MS, normalizeCode, SECOND_MS } from '@landau/domain';

import { NOW_MS } from './fixtures';

function createRequestTimes(requestCount, intervalMs) {
  return Array.from({ length: requestCount }, (_value, index) => NOW_MS - (requestCount - index) * intervalMs);
}

test.each([
  ['123 456', '123456'],
  ['123-456', '123456'],
  ['004217', '004217'],
  ['Your code is 123456.\n', '123456'],
  ['１２３４５６', '123456'],
  ['١٢٣٤٥٦', '123456'],
  ['۰۰۴۲۱۹', '004219'],
])('normalizeCode reads %j as %j', (text, expected) => {
  expect(normalizeCode(text)).toBe(expected);
});

test.each([
  [0, 0],
  [1, 30 * SECOND_MS],
  [4, MINUTE_MS],
  [19, HOUR_MS],
])('another code is allowed after %d requests %d ms apart', (requestCount, intervalMs) => {
  expect(getCodeRetryTime(createRequestTimes(requestCount, intervalMs), NOW_MS)).toBeNull();
});

test.each([
  [1, SECOND_MS, 30 * SECOND_MS],
  [5, MINUTE_MS, HOUR_MS],
  [20, HOUR_MS, DAY_MS],
])('after %d requests %d ms apart, the next is allowed %d ms after the first', (requestCount, intervalMs, windowMs) => {
  const requestTimesMs = createRequestTimes(requestCount, intervalMs);

  expect(getCodeRetryTime(requestTimesMs, NOW_MS)).toBe(requestTimesMs[0] + windowMs);
});
