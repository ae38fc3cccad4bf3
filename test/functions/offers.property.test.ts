import { getJourneySummary } from '@landau/domain';
import fc from 'fast-check';

import {
  backdateOfferExpiry,
  createOfferedJourney,
  createTestDrivers,
  createTestOwner,
  readJourney,
  runScheduledFunction,
} from '../support/backend';
import { collectOutcomes, dispatchJourney, queryByJourney } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

const DRIVER_COUNT = 3;

/** Each action works from `state`, which was read before its round and so can be stale, as a screen can. */
const ACTIONS = {
  accept: ({ driver, offer }) => driver.call('acceptOffer', { offer_id: offer.id }),
  decline: ({ driver, offer }) => driver.call('declineOffer', { offer_id: offer.id }),
  offer: ({ driver, journey }) => dispatchJourney(owner, 'offerJourney', journey, { driver_ids: [driver.id] }),
  edit: ({ journey }) =>
    dispatchJourney(owner, 'updateJourney', journey, { journey_fields: { fare_minor: journey.fare_minor + 1 } }),
  assign: ({ driver, journey }) => dispatchJourney(owner, 'assignJourney', journey, { driver_id: driver.id }),
  cancel: ({ journey }) => dispatchJourney(owner, 'cancelJourney', journey),
  expire: ({ offer }) => backdateOfferExpiry(offer.id).then(() => runScheduledFunction('expireOffers')),
};
const ACTION_WEIGHTS = { accept: 4, decline: 2, offer: 2, edit: 3, assign: 2, cancel: 1, expire: 2 };
const EXPECTED_OUTCOMES = ['success', 'offer_unavailable', 'version_conflict', 'status_not_allowed'];

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight })),
  ),
  driverIndex: fc.nat(DRIVER_COUNT - 1),
});
/** The steps of one round are sent at the same time. */
const roundsArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 2 }), {
  minLength: 3,
  maxLength: 5,
});

async function readState(journeyId) {
  const journey = await readJourney(journeyId);
  const offers = await queryByJourney('offers', journey);
  return { journey, offers: offers.sort((first, second) => second.created_at - first.created_at) };
}

function expectInvariants({ journey, offers }, assigneeIds) {
  expect([...assigneeIds]).toEqual(journey.driver_id === null ? [] : [journey.driver_id]);
  expect(offers.filter((offer) => offer.state === 'accepted' && offer.driver_id !== journey.driver_id)).toEqual([]);

  const pendingOffers = offers.filter((offer) => offer.state === 'pending');
  if (journey.status !== 'offered') expect(pendingOffers).toEqual([]);
  expect(new Set(pendingOffers.map((offer) => offer.driver_id)).size).toBe(pendingOffers.length);
  for (const offer of pendingOffers) expect(offer.journey_summary).toEqual(getJourneySummary(journey));
}

async function runRounds(rounds) {
  const drivers = await createTestDrivers(DRIVER_COUNT);
  const assigneeIds = new Set();
  let state = await readState((await createOfferedJourney(owner, drivers)).id);

  async function runStep({ action, driverIndex }) {
    const driver = drivers[driverIndex];
    const offer = state.offers.find(({ driver_id }) => driver_id === driver.id);
    await ACTIONS[action]({ driver, offer, journey: state.journey });
    if (action === 'accept' || action === 'assign') assigneeIds.add(driver.id);
  }

  for (const steps of rounds) {
    const outcomes = await collectOutcomes(steps.map(runStep));
    state = await readState(state.journey.id);

    expect(EXPECTED_OUTCOMES).toEqual(expect.arrayContaining(outcomes));
    expectInvariants(state, assigneeIds);
  }
}

test('a journey never has two drivers, nor a pending offer once it has one', async () => {
  await fc.assert(fc.asyncProperty(roundsArbitrary, runRounds), { seed: 20270107, numRuns: 12, endOnFailure: true });
}, 300_000);
