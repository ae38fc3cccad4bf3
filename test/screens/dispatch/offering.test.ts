import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildProfile,
  createRefusal,
  NOW_MS,
  pressButton,
  pressControl,
  typeText,
} from '../../support/screens';
import {
  buildAssignedJourney,
  buildDraft,
  buildJourneyOffer,
  buildOfferedJourney,
  confirmSheet,
  DRIVERS,
  findHeading,
  launchOnJourney,
  selectDriver,
  flushUpdates,
} from './dispatch-fixtures';

async function openOfferScreen(data, counts = { created_count: 1, extended_count: 0 }) {
  const journey = buildDraft({ id: 'journey' });
  const { server } = await launchOnJourney(journey, data);
  server.callables.offerJourney.mockImplementation(({ driver_ids }) => {
    const offers = driver_ids.map((driver_id) => buildJourneyOffer(journey, { driver_id }));
    server.setDocuments({ journeys: [{ ...journey, status: 'offered', version: 3 }], offers });
    return { version: 3, offer_ids: offers.map(({ id }) => id), ...counts };
  });
  await pressButton('Offer');
  return server;
}

function launchOnOfferedJourney(offerOverrides) {
  const journey = buildOfferedJourney({ id: 'journey' });
  return launchOnJourney(journey, { offers: [buildJourneyOffer(journey, { id: 'offer', ...offerOverrides })] });
}

function acceptOffer(server) {
  server.updateDocument('offers/offer', { state: 'accepted', closed_at: Date.now() });
  server.updateDocument('journeys/journey', { status: 'assigned', driver_id: 'daniel', updated_at: Date.now() });
}

describe('sending', () => {
  test('an offer goes to the chosen driver with the chosen time to answer', async () => {
    const server = await openOfferScreen();
    await selectDriver('checkbox', DRIVERS.sofia);
    await pressButton('Time to answer: 30 min');
    await pressControl('radio', '10 min');
    await screen.findByText('Expires at 09:10');

    await pressButton('Offer to 1 driver');

    await findHeading('Journey');
    const [[request]] = server.callables.offerJourney.mock.calls;
    expect(request).toMatchObject({ journey_id: 'journey', version: 2, driver_ids: ['sofia'] });
    expect(Math.floor((request.expires_at - NOW_MS) / MINUTE_MS)).toBe(10);
  });

  test('Select all takes the drivers with access that match the search', async () => {
    const profiles = [true, true, false].map((authorised, index) =>
      buildProfile({ id: `zoe-${index}`, display_name: 'Zoë Marsh', authorised }),
    );
    const server = await openOfferScreen({ profiles });

    await typeText('Find a driver', 'zoe ');
    await pressButton('Select all 2');
    await pressButton('Clear search');
    await pressButton('Offer to 2 drivers');

    await findHeading('Journey');
    expect(server.callables.offerJourney.mock.calls).toMatchObject([[{ driver_ids: ['zoe-0', 'zoe-1'] }]]);
  });

  test('a selected driver who loses access leaves the selection', async () => {
    const server = await openOfferScreen();
    await pressButton('Select all 3');

    server.updateDocument('profiles/sofia', { authorised: false });

    expect(await screen.findByRole('button', { name: 'Offer to 2 drivers' })).toBeOnTheScreen();
  });

  test.each([
    [3, 0, 'Offered to 3 drivers'],
    [1, 2, 'Offered to 1 driver. 2 open offers extended'],
    [0, 2, '2 open offers extended. 1 driver already has it, and keeps their time to answer'],
    [0, 0, '3 drivers already have it, and keep their time to answer'],
  ])('%d new and %d extended offers of three read "%s"', async (created_count, extended_count, expected) => {
    await openOfferScreen({}, { created_count, extended_count });
    await pressButton('Select all 3');

    await pressButton('Offer to 3 drivers');

    await findHeading('Journey');
    await advanceTime(10_000);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('after its offer has expired, a journey is not called offered and can be offered again', async () => {
    await launchOnOfferedJourney({ expires_at: NOW_MS - MINUTE_MS });
    expect(screen.getByText('Unassigned')).toBeOnTheScreen();

    await pressButton('Offer again');

    expect(await screen.findByRole('checkbox', { name: /^Daniel.*No answer. Expired at 08:59$/ })).toBeOnTheScreen();
  });

  test('an acceptance that arrives while the owner offers to more reads as accepted', async () => {
    const { server } = await launchOnOfferedJourney();
    await pressButton('Offer to more');

    acceptOffer(server);
    await flushUpdates();

    expect(await screen.findByRole('checkbox', { name: /^Daniel.*\. Accepted$/ })).toBeOnTheScreen();
  });
});

describe('answers', () => {
  test('a decline shows live with its reason, and the journey needs a driver', async () => {
    const { server } = await launchOnOfferedJourney();
    await screen.findByLabelText('Daniel Mensah, Waiting. Expires at 09:30');

    server.updateDocument('offers/offer', { state: 'declined', decline_reason: 'Too far away' });

    expect(await screen.findByLabelText('Daniel Mensah, Declined: Too far away')).toBeOnTheScreen();
    expect(screen.getByText('Needs a driver')).toBeOnTheScreen();
  });

  test('an acceptance shows live', async () => {
    const { server } = await launchOnOfferedJourney();

    acceptOffer(server);

    expect(await screen.findByLabelText('Daniel Mensah, Accepted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reassign' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: /^Withdraw/ })).toBeNull();
  });

  test('a former driver no longer reads "Accepted"', async () => {
    const journey = buildAssignedJourney({ driver_id: 'sofia' });

    await launchOnJourney(journey, { offers: [buildJourneyOffer(journey, { state: 'accepted' })] });

    expect(await screen.findByLabelText('Daniel Mensah, Taken off after accepting')).toBeOnTheScreen();
  });

  test('a long list is counted, and folded after five drivers', async () => {
    const journey = buildOfferedJourney();
    const profiles = Array.from({ length: 12 }, (_, index) => buildProfile({ display_name: `Driver ${index}` }));
    const offers = profiles.map(({ id }, index) =>
      buildJourneyOffer(journey, { driver_id: id, state: index < 3 ? 'declined' : 'pending' }),
    );
    await launchOnJourney(journey, { profiles, offers });
    await screen.findByText('9 waiting · 3 declined');
    expect(screen.getAllByLabelText(/^Driver \d+, /)).toHaveLength(5);

    await pressButton('7 more drivers');

    expect(screen.getAllByLabelText(/^Driver \d+, /)).toHaveLength(12);
  });
});

describe('withdrawing', () => {
  async function withdrawOffer() {
    await pressButton('Withdraw the offer to Daniel Mensah');
    await confirmSheet('Withdraw the offer to Daniel Mensah?', 'Yes, withdraw it');
  }

  test('an open offer is withdrawn after confirmation', async () => {
    const { server } = await launchOnOfferedJourney();
    server.callables.withdrawOffer.mockImplementation(({ offer_id }) =>
      server.updateDocument(`offers/${offer_id}`, { state: 'withdrawn' }),
    );

    await withdrawOffer();

    expect(await screen.findByLabelText('Daniel Mensah, Withdrawn')).toBeOnTheScreen();
  });

  test('an offer that was accepted first is not called withdrawn', async () => {
    const { server } = await launchOnOfferedJourney();
    server.callables.withdrawOffer.mockImplementation(() => {
      acceptOffer(server);
      throw createRefusal('offer_unavailable');
    });

    await withdrawOffer();

    expect(await screen.findByText(/^That offer wasn’t withdrawn/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Daniel Mensah, Accepted')).toBeOnTheScreen();
  });
});
