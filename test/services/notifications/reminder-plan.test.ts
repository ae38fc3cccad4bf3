import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';

import { MAX_REMINDER_COUNT, OVERDUE_DELAY_MS, planReminders } from '@/services/notifications/reminder-plan';

const PICKUP_TIME_MS = Date.parse('2027-01-11T12:00:00Z');
const JOURNEY = { id: 'journey-1', driver_id: 'driver-1', status: 'assigned', pickup_time: PICKUP_TIME_MS };

const getTimeBeforePickup = (minutes) => PICKUP_TIME_MS - minutes * MINUTE_MS;

function createPlan({ journeys = [JOURNEY], reminderMinutes = 30, previousPlan = [], nowMs }) {
  const previousTimes = Object.fromEntries(previousPlan.map(({ id, timeMs }) => [id, timeMs]));
  return planReminders({ journeys, reminderMinutes, previousTimes, nowMs });
}

test('a journey assigned inside the lead time gets its reminder shortly', () => {
  const nowMs = getTimeBeforePickup(20);

  expect(createPlan({ nowMs })).toMatchObject([{ timeMs: nowMs + OVERDUE_DELAY_MS }]);
});

test('planning again does not postpone an overdue reminder', () => {
  const nowMs = getTimeBeforePickup(20);
  const previousPlan = createPlan({ nowMs });

  expect(createPlan({ previousPlan, nowMs: nowMs + 10 * SECOND_MS })).toEqual(previousPlan);
});

test('a delivered reminder is not repeated for a shorter lead time', () => {
  const previousPlan = createPlan({ reminderMinutes: 60, nowMs: getTimeBeforePickup(120) });

  expect(createPlan({ previousPlan, reminderMinutes: 15, nowMs: getTimeBeforePickup(50) })).toEqual(previousPlan);
});

test('a pickup moved after the delivery gets a new reminder', () => {
  const previousPlan = createPlan({ nowMs: getTimeBeforePickup(120) });
  const journeys = [{ ...JOURNEY, pickup_time: PICKUP_TIME_MS + HOUR_MS }];

  const plan = createPlan({ journeys, previousPlan, nowMs: getTimeBeforePickup(10) });

  expect(plan).toMatchObject([{ timeMs: PICKUP_TIME_MS + 30 * MINUTE_MS }]);
});

test('a journey past its pickup time has no reminder', () => {
  expect(createPlan({ nowMs: PICKUP_TIME_MS })).toEqual([]);
});

test('beyond the limit, the earliest journeys get the reminders', () => {
  const journeys = Array.from({ length: MAX_REMINDER_COUNT + 1 }, (_, index) => ({
    ...JOURNEY,
    id: `journey-${index}`,
    pickup_time: PICKUP_TIME_MS + index * HOUR_MS,
  }));

  const plan = createPlan({ journeys: journeys.toReversed(), nowMs: getTimeBeforePickup(120) });

  expect(plan.map(({ journey }) => journey)).toEqual(journeys.slice(0, MAX_REMINDER_COUNT));
});
