import { DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';

import { createFakePushService } from '../../../dev/stand-ins/push';
import { buildJourney, buildNotice, USER_ID } from '../../support/documents';
import { createFakeDevice } from '../../support/fake-platform';
import { advanceTime, installFakeTimers } from '../../support/fake-timers';
import { getRuntime, restartServices, signInOnData } from '../../support/phone';

let journey;

installFakeTimers();
beforeEach(() => {
  journey = buildJourney();
});

async function signInWithoutToken({ pushOptions, adapters, ...data } = {}) {
  const push = createFakePushService({ token: null, ...pushOptions });
  const phone = await signInOnData({
    profile: { reminder_minutes: 30 },
    journeys: [journey],
    adapters: { push, ...adapters },
    ...data,
  });
  await advanceTime();
  return phone;
}

/** Compares each reminder's device time as minutes before the journey's original pickup time. */
async function expectLeadMinutes(phone, expectedMinutes) {
  await advanceTime();
  const getLeadMinutes = ({ deviceTimeMs }) => (journey.pickup_time - deviceTimeMs) / MINUTE_MS;
  expect(phone.push.getScheduledReminders().map(getLeadMinutes)).toEqual(expectedMinutes);
}

const editJourney = (phone, changes) => phone.server.updateDocument(`journeys/${journey.id}`, changes);

test('without a push token, the phone schedules a reminder that asks the driver to check for changes', async () => {
  const phone = await signInWithoutToken();

  expect(phone.push.getScheduledReminders()).toMatchObject([
    {
      deviceTimeMs: journey.pickup_time - 30 * MINUTE_MS,
      title: 'Pickup at 10:25',
      body: 'The Savoy to Heathrow Terminal 5. Open Landau to check for changes.',
      target: { type: 'reminder', journey_id: journey.id },
    },
  ]);
});

test('the local reminder is cancelled once the server holds a token', async () => {
  const phone = await signInWithoutToken({ pushOptions: { token: 'token', permission: 'denied' } });
  await expectLeadMinutes(phone, [30]);

  phone.push.setPermission('granted');
  phone.returnToForeground();

  await expectLeadMinutes(phone, []);
});

test('on a phone whose clock is 10 minutes fast, the reminder is set 10 minutes later', async () => {
  const phone = await signInWithoutToken({ adapters: { device: createFakeDevice({ clockErrorMs: 10 * MINUTE_MS }) } });

  await expectLeadMinutes(phone, [20]);
});

test('the reminder moves with the pickup time', async () => {
  const phone = await signInWithoutToken();

  editJourney(phone, { pickup_time: journey.pickup_time + HOUR_MS });

  await expectLeadMinutes(phone, [-30]);
});

test('the reminder moves with a lead time that is changed offline', async () => {
  const phone = await signInWithoutToken();
  phone.setAirplaneMode(true);

  getRuntime(phone).pendingWrites.updatePreferences({ reminder_minutes: 60 });

  await expectLeadMinutes(phone, [60]);
});

test("the reminder's text follows an edited address", async () => {
  const phone = await signInWithoutToken();

  editJourney(phone, { dest_address: 'Gatwick North Terminal, Crawley' });
  await advanceTime();

  expect(phone.push.getScheduledReminders()[0].body).toContain('Gatwick North Terminal');
});

test.each([{ status: 'cancelled' }, { driver_id: 'other' }])('a change to %j removes the reminder', async (changes) => {
  const phone = await signInWithoutToken();

  editJourney(phone, changes);

  await expectLeadMinutes(phone, []);
});

test('a cancellation made while the app was closed removes the reminder at launch', async () => {
  const phone = await signInWithoutToken();
  await phone.killApp();
  editJourney(phone, { status: 'cancelled' });

  await restartServices(phone);

  await expectLeadMinutes(phone, []);
});

test('starting the trip offline removes the reminder', async () => {
  const phone = await signInWithoutToken();
  phone.setAirplaneMode(true);

  await getRuntime(phone).trip.changeStage(journey, 'en_route_pickup', { rested: true, unimpaired: true, fit: true });

  await expectLeadMinutes(phone, []);
});

test('signing out offline removes the reminder', async () => {
  const phone = await signInWithoutToken();
  phone.setAirplaneMode(true);

  await phone.services.session.signOut();

  await expectLeadMinutes(phone, []);
});

test('losing authorisation removes the reminder', async () => {
  const phone = await signInWithoutToken();

  phone.server.updateDocument(`profiles/${USER_ID}`, { authorised: false });

  await expectLeadMinutes(phone, []);
});

test('the reminder is scheduled again once exact alarms are allowed', async () => {
  const phone = await signInWithoutToken({ pushOptions: { allowsExactAlarms: false } });
  const schedule = jest.spyOn(phone.push, 'schedule');

  await phone.push.openExactAlarmSettings();
  phone.returnToForeground();
  await advanceTime();

  expect(schedule).toHaveBeenCalledTimes(1);
});

describe('with 50 journeys', () => {
  let phone, notice, getCallCount;

  beforeEach(async () => {
    const laterJourneys = Array.from({ length: 49 }, (_, index) =>
      buildJourney({ pickup_time: journey.pickup_time + (index + 1) * DAY_MS }),
    );
    notice = buildNotice(journey);
    phone = await signInWithoutToken({ journeys: [journey, ...laterJourneys], changeNotices: [notice] });
    const spies = [jest.spyOn(phone.push, 'schedule'), jest.spyOn(phone.push, 'cancelReminder')];
    getCallCount = () => spies.flatMap((spy) => spy.mock.calls).length;
  });

  test('moving one makes two calls to the system', async () => {
    editJourney(phone, { pickup_time: journey.pickup_time + HOUR_MS });
    await advanceTime();

    expect(getCallCount()).toBe(2);
  });

  test('acknowledging a notice and returning to the foreground make none', async () => {
    getRuntime(phone).pendingWrites.acknowledgeNotices([notice.id]);
    phone.returnToForeground();
    await advanceTime();

    expect(getCallCount()).toBe(0);
  });
});
