import { decodeDocument, JourneySchema, listFieldChanges, OfferSchema } from '@landau/domain';
import { Timestamp } from 'firebase/firestore';
import * as v from 'valibot';

import { createJourney, createOffer } from './fixtures';

const decodeFields = (fields) => decodeDocument({ id: 'document', data: () => fields });

test('decodeDocument converts a Timestamp at any depth to whole milliseconds', () => {
  const timestamp = new Timestamp(1, 500_999_000);

  const document = decodeFields({ at: timestamp, changes: [{ old_value: null, new_value: timestamp }] });

  expect(document).toEqual({ id: 'document', at: 1500, changes: [{ old_value: null, new_value: 1500 }] });
});

test('decodeDocument prefers the snapshot id to a stored id', () => {
  expect(decodeFields({ id: 'stored' })).toEqual({ id: 'document' });
});

test('JourneySchema drops a field that it does not declare', () => {
  expect(v.parse(JourneySchema, createJourney({ passenger_phone: '+442079460018' }))).not.toHaveProperty(
    'passenger_phone',
  );
});

test('OfferSchema reads an absent optional field as null', () => {
  expect(v.parse(OfferSchema, createOffer())).toMatchObject({ decline_reason: null, replaced_by: null });
});

test("a list of changes has the passenger's name and never their phone", () => {
  const editedJourney = createJourney({ passenger_name: 'Tom Ellis', passenger_phone: '+442079460018' });

  expect(listFieldChanges(createJourney(), editedJourney).map(({ field }) => field)).toEqual(['passenger_name']);
});
