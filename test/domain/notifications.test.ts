import { NotificationTargetSchema } from '@landau/domain';
import * as v from 'valibot';

test.each([
  { type: 'offer', offer_id: 'offer' },
  { type: 'reminder', journey_id: 'journey' },
])('the target %j is read from a payload with platform fields', (target) => {
  expect(v.parse(NotificationTargetSchema, { ...target, aps: { sound: 'default' } })).toEqual(target);
});

test.each([null, { type: 'offer', journey_id: 'journey' }, { type: 'journey', journey_id: 'a/b' }, { type: 'other' }])(
  '%j is not a target',
  (payload) => {
    expect(v.is(NotificationTargetSchema, payload)).toBe(false);
  },
);
