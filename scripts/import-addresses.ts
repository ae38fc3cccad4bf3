import {
  createRequiredTextSchema,
  ENDPOINTS,
  JourneySchema,
  LIMITS,
  parseDocument,
  type SavedAddress,
} from '@landau/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { listAddressUses } from '../functions/src/addresses/address-use';
import { encodeDocument } from '../functions/src/database/encode-document';
import { runCommand } from './command-line';

const MAX_JOURNEY_COUNT = 5000;

const USAGE = `Saves the addresses and map positions of the latest ${MAX_JOURNEY_COUNT} journeys, so that the journey form suggests them.
Run it once on a database whose journeys predate saved addresses. A later run restores suggestions that owners removed.
It uses Application Default Credentials (gcloud auth application-default login).

npm run operator:addresses -- --project my-firebase-project`;

runCommand({
  usage: USAGE,
  flags: { project: createRequiredTextSchema(LIMITS.maxNameLength) },
  async run({ project }) {
    const app = initializeApp({ projectId: project });
    const firestore = getFirestore(app);
    const snapshot = await firestore
      .collection('journeys')
      .orderBy('updated_at', 'desc')
      .limit(MAX_JOURNEY_COUNT)
      .get();
    const journeys = snapshot.docs.flatMap((document) => parseDocument(JourneySchema, document) ?? []).reverse();

    const addressesById = new Map<string, Partial<SavedAddress>>();
    for (const addressUse of journeys.flatMap((journey) => listAddressUses(journey, ENDPOINTS, journey.updated_at))) {
      addressesById.set(addressUse.id, { ...addressesById.get(addressUse.id), ...addressUse });
    }

    const writer = firestore.bulkWriter();
    const writes = [...addressesById].map(([id, fields]) =>
      writer.set(firestore.doc(`savedAddresses/${id}`), encodeDocument(fields), { merge: true }),
    );
    await Promise.all([...writes, writer.close()]);
    await deleteApp(app);
    return `Saved ${addressesById.size} addresses from ${journeys.length} journeys.`;
  },
});
