import {
  backdateOfferExpiry,
  createOfferedJourney,
  createTestDrivers,
  createTestOwner,
  readJourney,
} from '../support/backend';
import { dispatchJourney, expectRefusal, readOffer } from './support/call-fixtures';

let owner;
beforeAll(async () => {
  owner = await createTestOwner();
});

let driver, otherDriver, journey, request;
beforeEach(async () => {
  [driver, otherDriver] = await createTestDrivers(2);
  journey = await createOfferedJourney(owner, [driver, otherDriver]);
  request = { offer_id: journey.offerIds[0] };
});

describe.each(['acceptOffer', 'declineOffer'])('%s', (name) => {
  test("reports another driver's offer as not found", async () => {
    await expectRefusal(otherDriver.call(name, request), 'not_found');
  });

  test('refuses an offer that is past its expiry', async () => {
    await backdateOfferExpiry(request.offer_id);

    await expectRefusal(driver.call(name, request), 'offer_unavailable');
  });

  test('refuses an answer that arrives after its valid_until, and leaves the offer pending', async () => {
    const response = driver.call(name, { ...request, valid_until: Date.now() - 1 });

    await expectRefusal(response, 'invalid_request', { field: 'valid_until' });
    expect((await readOffer(request.offer_id)).state).toBe('pending');
  });

  test('refuses an offer whose journey another driver accepted', async () => {
    await otherDriver.call('acceptOffer', { offer_id: journey.offerIds[1] });

    await expectRefusal(driver.call(name, request), 'offer_unavailable');
  });
});

test('acceptOffer assigns the journey and withdraws the other offers', async () => {
  await expect(driver.call('acceptOffer', request)).resolves.toEqual({ journey_id: journey.id });

  expect(await readJourney(journey.id)).toMatchObject({ status: 'assigned', driver_id: driver.id, version: 3 });
  expect(await Promise.all(journey.offerIds.map(readOffer))).toMatchObject([
    { state: 'accepted', withdrawal_reason: null },
    { state: 'withdrawn', withdrawal_reason: 'journey_assigned' },
  ]);
});

test('a repeated acceptOffer succeeds and writes nothing, also after the expiry', async () => {
  await driver.call('acceptOffer', request);
  const acceptedJourney = await readJourney(journey.id);
  await backdateOfferExpiry(request.offer_id);

  await expect(driver.call('acceptOffer', request)).resolves.toEqual({ journey_id: journey.id });
  expect(await readJourney(journey.id)).toEqual(acceptedJourney);
});

test.each(['cancelJourney', 'reassignJourney'])('a repeated acceptOffer is refused after %s', async (name) => {
  await driver.call('acceptOffer', request);
  await dispatchJourney(owner, name, await readJourney(journey.id), { driver_id: null });

  await expectRefusal(driver.call('acceptOffer', request), 'offer_unavailable');
});

test('acceptOffer refuses a declined offer', async () => {
  await driver.call('declineOffer', request);

  await expectRefusal(driver.call('acceptOffer', request), 'offer_unavailable');
});

test.each([
  [' Too far ', 'Too far'],
  [' ', null],
  [null, null],
])('declineOffer stores the reason %j as %j', async (reason, expectedReason) => {
  await driver.call('declineOffer', { ...request, reason });

  expect(await readOffer(request.offer_id)).toMatchObject({ state: 'declined', decline_reason: expectedReason });
});

test('a repeated declineOffer succeeds and keeps the first reason', async () => {
  await driver.call('declineOffer', { ...request, reason: 'Too far' });

  await driver.call('declineOffer', request);

  expect((await readOffer(request.offer_id)).decline_reason).toBe('Too far');
});

test('a journey stays offered when every driver declines', async () => {
  await driver.call('declineOffer', request);
  await otherDriver.call('declineOffer', { offer_id: journey.offerIds[1] });

  expect(await readJourney(journey.id)).toMatchObject({ status: 'offered', version: journey.version });
});
