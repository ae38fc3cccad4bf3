import { collections } from '../database/collections';

/** Returns the fields of every outbound event that tell the passenger channel whom to inform. */
export async function readPassengerIdentity(journeyId: string) {
  const contact = (await collections.journeyContacts.doc(journeyId).get()).data();
  return { journey_id: journeyId, passenger_phone: contact?.passenger_phone ?? null };
}
