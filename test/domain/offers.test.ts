import {
  DAY_MS,
  getOfferExpiry,
  getOfferUnavailableReason,
  HOUR_MS,
  isOfferExpiryAllowed,
  isOfferOpen,
  MINUTE_MS,
} from '@landau/domain';

import { createOffer, NOW_MS } from './fixtures';

test('a pending offer is open until its expiry', () => {
  expect(isOfferOpen(createOffer({ expires_at: NOW_MS + 1 }), NOW_MS)).toBe(true);
});

test.each([
  [{ expires_at: NOW_MS }, 'expired'],
  [{ state: 'expired' }, 'expired'],
  [{ state: 'declined' }, 'declined'],
  [{ state: 'accepted', expires_at: NOW_MS - 1 }, 'accepted'],
  [{ state: 'withdrawn', withdrawal_reason: 'replaced' }, 'replaced'],
])('an offer with %j is unavailable as %s', (overrides, expected) => {
  expect(getOfferUnavailableReason(createOffer(overrides), NOW_MS)).toBe(expected);
});

test.each([
  [24 * 60 + 1, 12 * 60],
  [24 * 60, 30],
  [10, 10],
  [1, 2],
  [-60, 2],
])('with the pickup in %d minutes, the default expiry is in %d', (pickupMinutes, expected) => {
  expect(getOfferExpiry(NOW_MS + pickupMinutes * MINUTE_MS, NOW_MS)).toBe(NOW_MS + expected * MINUTE_MS);
});

test('a chosen lifetime is cut to the pickup time', () => {
  expect(getOfferExpiry(NOW_MS + HOUR_MS, NOW_MS, 2 * HOUR_MS)).toBe(NOW_MS + HOUR_MS);
});

test.each([
  [0, false],
  [1, true],
  [7 * DAY_MS, true],
  [7 * DAY_MS + 1, false],
])('an explicit expiry in %d ms is allowed: %s', (offsetMs, expected) => {
  expect(isOfferExpiryAllowed(NOW_MS + offsetMs, NOW_MS)).toBe(expected);
});
