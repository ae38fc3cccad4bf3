import {
  ChangeNoticeSchema,
  decodeDocument,
  JourneyContactSchema,
  MessageSchema,
  OfferSchema,
  OperatorSettingsSchema,
  ProfileSchema,
  SavedAddressSchema,
} from '@landau/domain';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type CollectionReference } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { encodeDocument } from './encode-document';
import {
  FitnessDeclarationSchema,
  LoginCodeSchema,
  MarkerSchema,
  PassengerEventJobSchema,
  PushJobSchema,
  RelayPinSchema,
  SentPushesSchema,
  StatusEventSchema,
  StoredEarningSchema,
  StoredJourneySchema,
  StoredLivePositionSchema,
  StoredPointSchema,
} from './server-documents';

export const firestore = getFirestore(initializeApp());

function defineCollection<Document extends object>(
  path: string,
  schema: v.GenericSchema<unknown, Document>,
): CollectionReference<Document> {
  return firestore.collection(path).withConverter<Document>({
    toFirestore: encodeDocument,
    fromFirestore: (snapshot) => v.parse(schema, decodeDocument(snapshot)),
  });
}

export const collections = {
  profiles: defineCollection('profiles', ProfileSchema),
  settings: defineCollection('settings', OperatorSettingsSchema),
  journeys: defineCollection('journeys', StoredJourneySchema),
  journeyContacts: defineCollection('journeyContacts', JourneyContactSchema),
  savedAddresses: defineCollection('savedAddresses', SavedAddressSchema),
  offers: defineCollection('offers', OfferSchema),
  changeNotices: defineCollection('changeNotices', ChangeNoticeSchema),
  fitnessDeclarations: defineCollection('fitnessDeclarations', FitnessDeclarationSchema),
  earnings: defineCollection('earnings', StoredEarningSchema),
  messages: defineCollection('messages', MessageSchema),
  locationPoints: defineCollection('locationPoints', StoredPointSchema),
  livePositions: defineCollection('livePositions', StoredLivePositionSchema),
  statusEvents: defineCollection('statusEvents', StatusEventSchema),

  // No client can read these. Each has a TTL policy in firestore.indexes.json.
  loginCodes: defineCollection('loginCodes', LoginCodeSchema),
  relayPins: defineCollection('relayPins', RelayPinSchema),
  sentPushes: defineCollection('sentPushes', SentPushesSchema),
  sentReminders: defineCollection('sentReminders', MarkerSchema),
  commitReceipts: defineCollection('commitReceipts', MarkerSchema),
  pushOutbox: defineCollection('pushOutbox', PushJobSchema),
  passengerOutbox: defineCollection('passengerOutbox', PassengerEventJobSchema),
};
