import { DAY_MS } from '@landau/domain';

import type { CallContext, Handler } from '../callable/handler';
import { createRefusal } from '../callable/refusal';
import { collections } from '../database/collections';
import { readDocument, setDocument } from '../database/transactions';
import { generateDigits } from '../generate-digits';
import { assertContactWindowOpen } from './contact-window';

const PIN_LENGTH = 8;
const PIN_RETENTION_MS = 7 * DAY_MS;

async function issuePin(context: CallContext, journeyId: string): Promise<string> {
  const reference = collections.relayPins.doc(generateDigits(PIN_LENGTH));
  if (await readDocument(context, reference)) return issuePin(context, journeyId);

  setDocument(context, reference, {
    journey_id: journeyId,
    driver_id: context.callerId,
    delete_at: context.nowMs + PIN_RETENTION_MS,
  });
  return reference.id;
}

export const getRelayNumber: Handler<'getRelayNumber'> = async ({ journey_id }, context) => {
  await assertContactWindowOpen(context, journey_id);
  const { relayNumber } = context.adapters;
  if (relayNumber === null) throw createRefusal('not_configured', 'RELAY_NUMBER is not set');

  const issuedPins = await context.transaction.get(
    collections.relayPins.where('journey_id', '==', journey_id).where('driver_id', '==', context.callerId),
  );
  return { relay_number: relayNumber, pin: issuedPins.docs[0]?.id ?? (await issuePin(context, journey_id)) };
};
