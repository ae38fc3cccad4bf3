import { MINUTE_MS } from '@landau/domain';

import { buildJourney, buildNotice, USER_ID } from '../support/documents';
import { advanceTime, installFakeTimers } from '../support/fake-timers';
import { getRuntime, restartServices, signInOnData } from '../support/phone';

const NOTHING_PENDING = { preferences: null, acknowledged_notice_ids: [] };

let notice, phone;

installFakeTimers();
beforeEach(async () => {
  notice = buildNotice(buildJourney());
  phone = await signInOnData({ changeNotices: [notice] });
  await advanceTime();
});

const getPendingWrites = () => getRuntime(phone).pendingWrites;

test('a confirmed write is no longer pending', async () => {
  getPendingWrites().updatePreferences({ appearance: 'dark' });
  getPendingWrites().acknowledgeNotices([notice.id]);

  await advanceTime();

  expect(getPendingWrites().store.getState()).toEqual(NOTHING_PENDING);
});

test('writes made offline reach the server after a restart', async () => {
  phone.setAirplaneMode(true);
  getPendingWrites().updatePreferences({ appearance: 'dark' });
  getPendingWrites().updatePreferences({ reminder_minutes: 60 });
  getPendingWrites().acknowledgeNotices([notice.id]);
  await advanceTime();
  await restartServices(phone);
  await advanceTime();

  phone.setAirplaneMode(false);
  await advanceTime();

  expect(phone.server.getDocument(`profiles/${USER_ID}`)).toMatchObject({ appearance: 'dark', reminder_minutes: 60 });
  expect(phone.server.getDocument(`changeNotices/${notice.id}`).acknowledged_at).not.toBeNull();
});

test('the confirmation of an earlier preference does not discard a later one', async () => {
  phone.server.api.writePreferences.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
  getPendingWrites().updatePreferences({ appearance: 'dark' });
  await advanceTime();
  phone.setAirplaneMode(true);

  getPendingWrites().updatePreferences({ appearance: 'light' });
  await advanceTime(1000);

  expect(getPendingWrites().store.getState().preferences).toEqual({ appearance: 'light' });
});

test('an acknowledgement that the rules deny as a repeat is not sent again', async () => {
  const { writeAcknowledgement } = phone.server.api;
  writeAcknowledgement.mockRejectedValue(Object.assign(new Error(), { code: 'permission-denied' }));

  getPendingWrites().acknowledgeNotices([notice.id]);
  await advanceTime(MINUTE_MS);

  expect(writeAcknowledgement).toHaveBeenCalledTimes(1);
});

test('a write that fails for another reason is sent again', async () => {
  phone.server.api.writeAcknowledgement.mockRejectedValueOnce(new Error('The client has been terminated'));

  getPendingWrites().acknowledgeNotices([notice.id]);
  await advanceTime(MINUTE_MS);

  expect(phone.server.getDocument(`changeNotices/${notice.id}`).acknowledged_at).not.toBeNull();
});
