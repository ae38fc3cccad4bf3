import { RefusalSchema } from '@landau/domain';
import * as v from 'valibot';

test.each([
  { reason: 'invalid_request', field: 'email' },
  { reason: 'rate_limited', retry_at: 1000 },
  { reason: 'schedule_conflict', journey_ids: ['journey'] },
])('the refusal $reason keeps its details', (details) => {
  expect(v.parse(RefusalSchema, details)).toEqual(details);
});

test.each([undefined, {}, { reason: 'internal' }])('the error details %j are not a refusal', (details) => {
  expect(v.is(RefusalSchema, details)).toBe(false);
});
