import { MINUTE_MS } from '@landau/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/colors';

import { buildPickup, PLACES } from '../../support/places';
import {
  advanceTime,
  buildJourney,
  buildOffer,
  createRefusal,
  findRow,
  getOperatorTime,
  getRowLabels,
  getRuntime,
  launchOnData,
  NOW_MS,
  pressButton,
} from '../../support/screens';
import { launchOnOffer } from './offer-fixtures';

const LATE_TEXT = 'You could be late for this pickup';

/** Ends at Heathrow at 08:00 tomorrow. */
const buildHeathrowDrop = () => buildJourney({ id: 'drop', pickup_time: getOperatorTime(1, '07:00') });
const buildFields = (time, place) => ({ pickup_time: getOperatorTime(1, time), ...buildPickup(place) });

test.each([
  ['07:30', 'gatwick', 'Overlaps your 07:00 journey'],
  ['08:30', 'gatwick', LATE_TEXT],
  ['05:30', 'gatwick', 'You could be late for your 07:00 pickup'],
  ['08:30', 'unmapped', 'Drive time not known'],
  ['09:15', 'gatwick', 'Enough time to get there'],
  ['20:00', 'gatwick', '30 min left'],
])(
  'after a Heathrow drop at 08:00, the row of a pickup at %s from %s ends with %j',
  async (time, placeName, expected) => {
    await launchOnData({ journeys: [buildHeathrowDrop()], offers: [buildOffer(buildFields(time, PLACES[placeName]))] });

    expect(await findRow()).toHaveAccessibleName(new RegExp(`, ${expected}$`));
  },
);

test('two offers that conflict name each other', async () => {
  await launchOnData({ offers: ['09:15', '09:30'].map((time) => buildOffer(buildFields(time, PLACES.savoy))) });

  await waitFor(() =>
    expect(getRowLabels()).toEqual([
      expect.stringMatching(/Clashes with your 09:30 offer$/),
      expect.stringMatching(/Clashes with your 09:15 offer$/),
    ]),
  );
});

test('the verdict turns to a warning as a running trip overruns', async () => {
  const boardingTimeMs = NOW_MS - 60 * MINUTE_MS;
  const trip = buildJourney({ status: 'on_board', pickup_time: boardingTimeMs, status_changed_at: boardingTimeMs });
  const phone = await launchOnData({
    journeys: [trip],
    offers: [buildOffer({ ...buildPickup(PLACES.heathrow), pickup_time: NOW_MS + 25 * MINUTE_MS })],
  });
  await findRow(/Enough time to get there/);

  phone.device.advanceClock(11 * MINUTE_MS);

  expect(await findRow(new RegExp(LATE_TEXT))).toBeOnTheScreen();
});

test('no offer has enough time while one of the journeys could not be read', async () => {
  await launchOnData({
    journeys: [buildHeathrowDrop(), buildJourney({ version: 'malformed' })],
    offers: [buildOffer(buildFields('09:15', PLACES.gatwick))],
  });

  expect(await findRow()).toHaveAccessibleName(/, Not checked against all your journeys$/);
});

describe('Offer detail', () => {
  test('says that an offer with no neighbour has no conflict', async () => {
    await launchOnOffer();

    expect(screen.getByText('No conflict with your other journeys')).toBeOnTheScreen();
  });

  test('gives the drive time and when to leave', async () => {
    await launchOnOffer({ journeys: [buildHeathrowDrop()], fields: buildFields('09:15', PLACES.gatwick) });

    expect(screen.getByText('About 1 h drive · leave by 08:00')).toBeOnTheScreen();
  });

  describe('after a long day', () => {
    let server;

    beforeEach(async () => {
      const journeys = ['09:40', '14:30', '22:30'].map((time) =>
        buildJourney({ pickup_time: getOperatorTime(0, time) }),
      );
      ({ server } = await launchOnOffer({
        journeys,
        fields: { ...buildFields('04:30', PLACES.unmapped), duration_minutes: 70 },
      }));
    });

    test('warns of the missing rest, and shows the journey before midnight with the gap', () => {
      for (const text of [
        '20 h from 09:40 today with no 8-hour rest',
        '2 earlier journeys',
        'Today · The Savoy',
        '5 h · drive time not known',
      ]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
      }
    });

    test('accepts with no confirmation', async () => {
      await pressButton('Accept');
      await advanceTime();

      expect(server.callables.acceptOffer).toHaveBeenCalledTimes(1);
    });
  });
});

describe('Accept on a conflicting offer', () => {
  let server;

  beforeEach(async () => {
    ({ server } = await launchOnOffer({
      journeys: [buildHeathrowDrop()],
      fields: buildFields('08:30', PLACES.gatwick),
    }));
    await pressButton('Accept');
    await screen.findByRole('heading', { name: LATE_TEXT });
  });

  test('states the reason, with "Go back" as the gold button, and sends nothing', () => {
    expect(screen.getByText('30 min for a drive of about 1 h')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Go back' })).toHaveStyle({
      backgroundColor: THEME_COLORS.light.primaryFill,
    });
    expect(server.callables.acceptOffer).not.toHaveBeenCalled();
  });

  test('confirms that journey with "Accept anyway"', async () => {
    await pressButton('Accept anyway');
    await advanceTime();

    expect(server.callables.acceptOffer).toHaveBeenCalledWith(
      expect.objectContaining({ confirmed_conflict_ids: ['drop'] }),
    );
  });

  test('updates its reason when dispatch moves the other journey closer', async () => {
    server.updateDocument('journeys/drop', { pickup_time: getOperatorTime(1, '08:00') });

    expect(await screen.findByRole('heading', { name: 'Overlaps your 08:00 journey' })).toBeOnTheScreen();
  });

  test('ignores "Accept anyway" just as a second conflict appears', async () => {
    await advanceTime(2000);

    server.setDocuments({ journeys: [buildJourney({ pickup_time: getOperatorTime(1, '10:15') })] });
    await screen.findByText('You could be late for your 10:15 pickup');
    fireEvent.press(screen.getByRole('button', { name: 'Accept anyway' }));
    await advanceTime(2000);

    expect(server.callables.acceptOffer).not.toHaveBeenCalled();
  });

  test('closes when dispatch moves the other journey away', async () => {
    server.updateDocument('journeys/drop', { pickup_time: getOperatorTime(1, '05:00') });

    expect(await screen.findByText('Enough time to get there')).toBeOnTheScreen();
    expect(screen.queryByText('Accept anyway')).toBeNull();
  });
});

describe('a conflict that only the server finds', () => {
  let phone, server;

  beforeEach(async () => {
    ({ phone, server } = await launchOnOffer({
      journeys: [buildHeathrowDrop()],
      fields: buildFields('08:30', PLACES.unmapped),
    }));
  });

  async function acceptWithRefusal(journeyIds) {
    server.callables.acceptOffer.mockRejectedValueOnce(createRefusal('schedule_conflict', { journey_ids: journeyIds }));
    await pressButton('Accept');
    await screen.findByText('Accept anyway');
  }

  test.each(['drop', 'unlisted'])("with the journey %j is confirmed by the refusal's ids", async (journeyId) => {
    await acceptWithRefusal([journeyId]);

    await pressButton('Accept anyway');
    await advanceTime();

    expect(server.callables.acceptOffer).toHaveBeenLastCalledWith(
      expect.objectContaining({ confirmed_conflict_ids: [journeyId] }),
    );
  });

  test('stays when the listeners restart with the same journeys', async () => {
    await acceptWithRefusal(['drop']);

    getRuntime(phone).listeners.restartListeners();
    await advanceTime(1000);

    expect(screen.getByText('Accept anyway')).toBeOnTheScreen();
  });

  test('lapses when dispatch moves that journey', async () => {
    await acceptWithRefusal(['drop']);

    server.updateDocument('journeys/drop', { pickup_time: getOperatorTime(3, '07:00'), version: 9 });

    expect(await screen.findByText('No conflict with your other journeys')).toBeOnTheScreen();
  });
});

describe('a conflict refusal that arrives while another offer covers its own', () => {
  const REFUSAL_TITLE = 'Not accepted: too close to another journey';
  let server;

  beforeEach(async () => {
    const otherOffer = buildOffer({ pickup_address: 'The Shard', pickup_time: getOperatorTime(3, '10:00') });
    const { phone } = await launchOnOffer({
      journeys: [buildHeathrowDrop()],
      fields: buildFields('08:30', PLACES.unmapped),
      otherOffers: [otherOffer],
    });
    ({ server } = phone);
    let rejectRequest;
    server.callables.acceptOffer.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectRequest = reject)));
    await pressButton('Accept');
    phone.push.emitNotificationPress({ type: 'offer', offer_id: otherOffer.id });
    await screen.findByLabelText('Pickup: The Shard');
    rejectRequest(createRefusal('schedule_conflict', { journey_ids: ['drop'] }));
    await advanceTime(1000);
  });

  test('has a toast, and no confirmation over the other offer', () => {
    expect(screen.queryAllByText('Accept anyway').length).toBe(0);
    expect(screen.getByText(REFUSAL_TITLE)).toBeOnTheScreen();
  });

  test('is confirmed on its own screen', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Accept anyway')).toBeOnTheScreen();
  });

  test('stays under Offers when the other offer is accepted', async () => {
    await pressButton('Accept');

    expect(await screen.findByLabelText(new RegExp(`^Got it: ${REFUSAL_TITLE}`))).toBeOnTheScreen();
  });
});
