import { screen } from '@testing-library/react-native';

import { buildJourney, buildOffer, launchOnData, pressButton } from '../../support/screens';

/** Makes the fake server apply each accept and decline. */
export function serveAnswers(server) {
  server.callables.acceptOffer.mockImplementation(async ({ offer_id }) => {
    const offer = server.getDocument(`offers/${offer_id}`);
    server.setDocuments({
      offers: [{ ...offer, state: 'accepted' }],
      journeys: [buildJourney({ ...offer.journey_summary, id: offer.journey_id })],
    });
  });
  server.callables.declineOffer.mockImplementation(async ({ offer_id }) =>
    server.updateDocument(`offers/${offer_id}`, { state: 'declined' }),
  );
}

/** Opens the detail of an offer with `fields`. */
export async function launchOnOffer({ fields, otherOffers = [], ...data } = {}) {
  const offer = buildOffer(fields);
  const phone = await launchOnData({ ...data, offers: [offer, ...otherOffers] });
  serveAnswers(phone.server);
  phone.push.emitNotificationPress({ type: 'offer', offer_id: offer.id });
  await screen.findByText('Accept');
  return { phone, server: phone.server, offer };
}

export async function openDeclineSheet() {
  await pressButton('Decline');
  await screen.findByText('Decline this offer?');
}
