import { DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';

import {
  backdateOfferExpiry,
  createOfferedJourney,
  createTestDrivers,
  createTestOwner,
  readJourney,
} from '../support/backend';
import { dispatchJourney, expectRefusal, queryByJourney, readOffer } from './support/call-fixtures';

let owner, driver, otherDriver;

beforeAll(async () => {
  [owner, [driver, otherDriver]] = await Promise.all([createTestOwner(), createTestDrivers(2)]);
});

const offerJourney = (journey, drivers, request) =>
  owner.call('offerJourney', { journey_id: journey.id, driver_ids: drivers.map(({ id }) => id), ...request });

async function editJourney({ id }, journey_fields) {
  await dispatchJourney(owner, 'updateJourney', await readJourney(id), { journey_fields });
}

async function readLiveOffer(journey, { id } = driver) {
  return (await queryByJourney('offers', journey, { state: 'pending', driver_id: id }))[0];
}

describe('an edit of an offered journey', () => {
  test("keeps each driver's time to answer", async () => {
    const expiries = [Date.now() + 5 * MINUTE_MS, Date.now() + 12 * HOUR_MS];
    const journey = await createOfferedJourney(owner, [driver], {
      pickup_time: Date.now() + 20 * HOUR_MS,
      expires_at: expiries[0],
    });
    await offerJourney(journey, [otherDriver], { expires_at: expiries[1] });

    await editJourney(journey, { fare_minor: 9_500 });

    expect([(await readLiveOffer(journey)).expires_at, (await readLiveOffer(journey, otherDriver)).expires_at]).toEqual(
      expiries,
    );
  });

  test('cuts the time to answer to a pickup that moved earlier', async () => {
    const journey = await createOfferedJourney(owner, [driver], { pickup_time: Date.now() + 3 * DAY_MS });
    const pickup_time = Date.now() + HOUR_MS;

    await editJourney(journey, { pickup_time });

    expect((await readLiveOffer(journey)).expires_at).toBe(pickup_time);
  });

  test("made twice gives the replacement the changes since the driver's first offer", async () => {
    const journey = await createOfferedJourney(owner, [driver], { fare_minor: 12_000 });

    await editJourney(journey, { fare_minor: 10_000 });
    await editJourney(journey, { fare_minor: 9_500, sign_name: 'Ms Okafor' });

    expect((await readLiveOffer(journey)).changes).toEqual([
      { field: 'fare_minor', old_value: 12_000, new_value: 9_500 },
    ]);
  });

  test('of its coordinates alone updates the offer in place', async () => {
    const journey = await createOfferedJourney(owner, [driver]);

    await editJourney(journey, { pickup_lat: 51.5, pickup_lng: -0.13 });

    expect(await readLiveOffer(journey)).toMatchObject({
      id: journey.offerIds[0],
      changes: [],
      journey_summary: { pickup_lat: 51.5, pickup_lng: -0.13 },
    });
  });
});

describe('offerJourney to a driver with an open offer', () => {
  let journey, expiresAtMs;

  beforeEach(async () => {
    expiresAtMs = Date.now() + 10 * MINUTE_MS;
    journey = await createOfferedJourney(owner, [driver, otherDriver], { expires_at: expiresAtMs });
  });

  test("extends only that driver's offer to a later expires_at", async () => {
    const response = await offerJourney(journey, [driver], { expires_at: expiresAtMs + HOUR_MS });

    expect(response).toMatchObject({ offer_ids: [journey.offerIds[0]], created_count: 0, extended_count: 1 });
    expect(await Promise.all(journey.offerIds.map(readOffer))).toMatchObject([
      { expires_at: expiresAtMs + HOUR_MS },
      { expires_at: expiresAtMs },
    ]);
  });

  test.each([
    ['an earlier expires_at', () => expiresAtMs - MINUTE_MS],
    ['no expires_at', () => null],
  ])('changes nothing with %s', async (_name, getExpiry) => {
    const response = await offerJourney(journey, [driver], { expires_at: getExpiry() });

    expect(response).toMatchObject({ created_count: 0, extended_count: 0 });
    expect((await readLiveOffer(journey)).expires_at).toBe(expiresAtMs);
  });
});

describe('withdrawOffer', () => {
  let journey, request;

  beforeEach(async () => {
    journey = await createOfferedJourney(owner, [driver, otherDriver]);
    request = { offer_id: journey.offerIds[0] };
  });

  test('closes only that offer', async () => {
    await owner.call('withdrawOffer', request);

    expect(await Promise.all(journey.offerIds.map(readOffer))).toMatchObject([
      { state: 'withdrawn', closed_at: expect.any(Number) },
      { state: 'pending' },
    ]);
  });

  test('succeeds when repeated', async () => {
    await owner.call('withdrawOffer', request);

    await expect(owner.call('withdrawOffer', request)).resolves.toBeNull();
  });

  test('refuses an offer that has been answered', async () => {
    await driver.call('declineOffer', request);

    await expectRefusal(owner.call('withdrawOffer', request), 'offer_unavailable');
  });
});

test.each(['acceptOffer', 'declineOffer'])("%s refuses a journey_id that is not the offer's", async (name) => {
  const [journey, otherJourney] = [
    await createOfferedJourney(owner, [driver]),
    await createOfferedJourney(owner, [otherDriver]),
  ];

  const response = driver.call(name, { offer_id: journey.offerIds[0], journey_id: otherJourney.id });

  await expectRefusal(response, 'invalid_request', { field: 'journey_id' });
});

test('an offer that ran out before its journey was cancelled closes as expired, at its expiry', async () => {
  const journey = await createOfferedJourney(owner, [driver]);
  await backdateOfferExpiry(journey.offerIds[0]);

  await dispatchJourney(owner, 'cancelJourney', journey);

  const offer = await readOffer(journey.offerIds[0]);
  expect(offer).toMatchObject({ state: 'expired', closed_at: offer.expires_at });
});
