import { randomUUID } from 'node:crypto';

import { createTestJourney, createTestOwner, queryDocuments, readDocument, readJourney } from '../support/backend';
import { dispatchJourney, expectRefusal } from './support/call-fixtures';

let owner;
let address;

beforeAll(async () => {
  owner = await createTestOwner();
});
beforeEach(() => {
  address = `Hotel ${randomUUID()}, London`;
});

function bookPickup(pickup_address, pickup_lat = null, pickup_lng = null) {
  return createTestJourney(owner, { pickup_address, pickup_lat, pickup_lng });
}

const querySavedAddresses = (text) => queryDocuments('savedAddresses', { address: text });

test('createJourney saves both addresses with their coordinates and the time of use', async () => {
  const destination = `Terminal ${randomUUID()}`;

  const journey = await createTestJourney(owner, { pickup_address: address, dest_address: destination });

  expect(await querySavedAddresses(address)).toMatchObject([
    { lat: journey.pickup_lat, lng: journey.pickup_lng, last_used_at: journey.updated_at },
  ]);
  expect(await querySavedAddresses(destination)).toMatchObject([{ lat: journey.dest_lat, lng: journey.dest_lng }]);
});

test('a later use without coordinates keeps the earlier ones, and does not copy them to its journey', async () => {
  await bookPickup(address, 51.5, -0.1);

  const journey = await bookPickup(address);

  expect(await querySavedAddresses(address)).toMatchObject([
    { lat: 51.5, lng: -0.1, last_used_at: journey.updated_at },
  ]);
  expect(journey.pickup_lat).toBeNull();
});

test('another spelling with new coordinates updates the same document', async () => {
  await bookPickup(address, 51.5, -0.1);
  const [{ id }] = await querySavedAddresses(address);
  const otherSpelling = address.toUpperCase().replace(',', '');

  await bookPickup(otherSpelling, 51.6, -0.2);

  expect(await readDocument(`savedAddresses/${id}`)).toMatchObject({ address: otherSpelling, lat: 51.6, lng: -0.2 });
});

test('a refused createJourney saves no address', async () => {
  await expectRefusal(createTestJourney(owner, { pickup_address: address, passenger_phone: '1' }), 'invalid_request');

  expect(await querySavedAddresses(address)).toEqual([]);
});

test('an hourly hire with no destination saves no empty address', async () => {
  await createTestJourney(owner, { journey_type: 'hourly', dest_address: '', dest_lat: null, dest_lng: null });

  expect(await querySavedAddresses('')).toEqual([]);
});

test('an edit that adds coordinates saves them', async () => {
  const journey = await bookPickup(address);

  await dispatchJourney(owner, 'updateJourney', journey, { journey_fields: { pickup_lat: 51.5, pickup_lng: -0.1 } });

  expect(await querySavedAddresses(address)).toMatchObject([{ lat: 51.5, lng: -0.1 }]);
});

describe('deleteSavedAddress', () => {
  let journey;
  let request;

  beforeEach(async () => {
    journey = await bookPickup(address, 51.5, -0.1);
    request = { address_id: (await querySavedAddresses(address))[0].id };
    await owner.call('deleteSavedAddress', request);
  });

  test('removes the address, can be repeated, and leaves its journeys unchanged', async () => {
    await owner.call('deleteSavedAddress', request);

    expect(await querySavedAddresses(address)).toEqual([]);
    expect(await readJourney(journey.id)).toEqual(journey);
  });

  test("is not undone by an edit of the journey's other fields", async () => {
    await dispatchJourney(owner, 'updateJourney', journey, {
      journey_fields: { pickup_time: journey.pickup_time + 1 },
    });

    expect(await querySavedAddresses(address)).toEqual([]);
  });
});
