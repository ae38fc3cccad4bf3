import { randomUUID } from 'node:crypto';

import {
  advanceJourney,
  createAssignedJourney,
  createTestDriver,
  queryDocuments,
  readDocument,
  readPassengerEvents,
  readPushes,
  waitUntil,
} from '../../support/backend';

export function expectRefusal(response, reason, details) {
  return expect(response).rejects.toMatchObject({ details: { reason, ...details } });
}

/** Resolves to `success`, the refusal's reason or the error's message, for each of `responses`. */
export async function collectOutcomes(responses) {
  const results = await Promise.allSettled(responses);
  return results.map(({ status, reason: error }) =>
    status === 'fulfilled' ? 'success' : (error.reason ?? error.message),
  );
}

/** Creates a driver with one journey at `status`. */
export async function createTrip(owner, status = 'en_route_pickup', fieldOverrides = {}) {
  const driver = await createTestDriver();
  const { id } = await createAssignedJourney(owner, driver, fieldOverrides);
  return { driver, journey: await advanceJourney(driver, id, status) };
}

/** Calls a dispatch function on the version of `journey`. */
export function dispatchJourney(owner, name, journey, request) {
  return owner.call(name, { journey_id: journey.id, version: journey.version, ...request });
}

export function readOffer(offerId) {
  return readDocument(`offers/${offerId}`);
}

export function queryByJourney(collectionPath, journey, filters) {
  return queryDocuments(collectionPath, { journey_id: journey.id, ...filters });
}

export function buildPoint(journey, overrides) {
  return {
    id: randomUUID(),
    journey_id: journey.id,
    lat: 51.5,
    lng: -0.12,
    accuracy_m: 8,
    speed_mps: 11,
    recorded_at: Date.now(),
    ...overrides,
  };
}

export async function registerPushToken(user, platform = 'ios') {
  const token = randomUUID();
  await user.call('setPushToken', { token, platform });
  return token;
}

/** Waits for a push to `token` whose data has every field of `target`, and that has `expectedTitle` if given. */
export function waitForPush(token, target, expectedTitle) {
  const isMatch = ({ data, title }) =>
    title === (expectedTitle ?? title) && Object.entries(target).every(([field, value]) => data[field] === value);
  return waitUntil(async () => (await readPushes(token)).find(isMatch));
}

export function waitForPassengerEvents(journey, type, eventCount = 1) {
  return waitUntil(async () => {
    const events = (await readPassengerEvents(journey.id)).filter((event) => event.type === type);
    return events.length >= eventCount && events;
  });
}

/** A push job has no journey id to query by, so `journey` needs unique `notes`. */
export function queryPushJobs(journey, pushType) {
  return queryDocuments('pushOutbox', { 'journey_summary.notes': journey.notes, push_type: pushType });
}
