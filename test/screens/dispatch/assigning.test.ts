import { fireEvent, screen } from '@testing-library/react-native';

import { buildPickup, PLACES } from '../../support/places';
import { createRefusal, getOperatorTime, pressButton, pressControl, typeText, USER_ID } from '../../support/screens';
import {
  buildAssignedJourney,
  buildDraft,
  confirmSheet,
  DRIVERS,
  findHeading,
  launchOnJourney,
  REASSIGNMENT_REQUEST,
  selectDriver,
} from './dispatch-fixtures';

const CONFLICT_REFUSAL = createRefusal('schedule_conflict', { journey_ids: ['other'] });

async function openReassignmentSheet(journeyOverrides, choiceLabel, data) {
  const { server } = await launchOnJourney(buildAssignedJourney({ id: 'journey', ...journeyOverrides }), data);
  server.callables.reassignJourney.mockResolvedValue({ version: 3 });
  await pressButton('Reassign');
  await pressControl('radio', choiceLabel);
  await pressButton('Continue');
  return server;
}

describe('assigning', () => {
  /** Assigns tomorrow's 14:00 from Gatwick to Heathrow to Daniel, whose `other` journey from the Savoy is at `time`. */
  async function assignIntoConflict(time) {
    const journey = buildDraft({ pickup_time: getOperatorTime(1, '14:00'), ...buildPickup(PLACES.gatwick) });
    const otherJourney = buildAssignedJourney({ id: 'other', pickup_time: getOperatorTime(1, time) });
    const { server } = await launchOnJourney(journey, { journeys: [otherJourney] });
    server.callables.assignJourney.mockRejectedValueOnce(CONFLICT_REFUSAL).mockResolvedValue({ version: 3 });
    await pressButton('Assign');
    await selectDriver('radio', DRIVERS.daniel);
    await pressButton('Assign to Daniel Mensah');
    return server;
  }

  test('a double tap sends one request', async () => {
    const { server } = await launchOnJourney(buildDraft());
    server.callables.assignJourney.mockResolvedValue({ version: 3 });
    await pressButton('Assign');
    await selectDriver('radio', DRIVERS.daniel);

    const button = await screen.findByRole('button', { name: 'Assign to Daniel Mensah' });
    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Assigned to Daniel Mensah');
    expect(server.callables.assignJourney.mock.calls).toMatchObject([[{ driver_id: 'daniel', version: 2 }]]);
  });

  test('a selected driver who loses access cannot be assigned', async () => {
    const { server } = await launchOnJourney(buildDraft());
    await pressButton('Assign');
    await selectDriver('radio', DRIVERS.daniel);

    server.updateDocument('profiles/daniel', { authorised: false });

    expect(await screen.findByText('Choose a driver')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Assign to Daniel/ })).toBeDisabled();
  });

  test.each([
    ['14:30', 'This overlaps the 14:30 journey of Daniel Mensah', 'They overlap'],
    ['12:15', 'Daniel Mensah could be late for this pickup', '45 min for a drive of about 1 h'],
    ['15:40', 'Daniel Mensah could be late for their 15:40 pickup', '40 min for a drive of about 50 min'],
  ])('a conflict with a journey at %s reads "%s"', async (time, title, gapText) => {
    await assignIntoConflict(time);

    expect(await findHeading(title)).toBeOnTheScreen();
    expect(screen.getByText(gapText)).toBeOnTheScreen();
    expect(screen.getByText(/^The Savoy to Heathrow Terminal 5/)).toBeOnTheScreen();
  });

  test('"Assign anyway" confirms the journeys that the refusal named', async () => {
    const server = await assignIntoConflict('14:30');

    await pressButton('Assign anyway');

    await screen.findByText('Assigned to Daniel Mensah');
    expect(server.callables.assignJourney.mock.lastCall).toMatchObject([{ confirmed_conflict_ids: ['other'] }]);
  });

  test('the conflict sheet stops giving a reason whose journey was cancelled', async () => {
    const server = await assignIntoConflict('14:30');
    await screen.findByText('They overlap');

    server.updateDocument('journeys/other', { status: 'cancelled' });

    expect(await screen.findByText(/^That journey has just changed/)).toBeOnTheScreen();
    expect(screen.queryByText('They overlap')).toBeNull();
  });

  test('a conflict that is reported after the owner has left is still shown', async () => {
    const { server } = await launchOnJourney(buildDraft());
    let rejectRequest;
    server.callables.assignJourney.mockReturnValue(new Promise((_resolve, reject) => (rejectRequest = reject)));
    await pressButton('Assign');
    await selectDriver('radio', DRIVERS.daniel);
    await pressButton('Assign to Daniel Mensah');
    await pressButton('Back');
    await findHeading('Journey');

    rejectRequest(CONFLICT_REFUSAL);

    expect(await screen.findByLabelText(/too close to another journey.*The Savoy$/)).toBeOnTheScreen();
  });
});

describe('reassigning', () => {
  test('the journey goes to the other driver after its sheet', async () => {
    const server = await openReassignmentSheet({}, /^Sofia/);

    await confirmSheet('Reassign to Sofia Marchetti?', 'Confirm');

    await screen.findByText('Assigned to Sofia Marchetti');
    expect(server.callables.reassignJourney.mock.calls).toMatchObject([[{ driver_id: 'sofia', version: 2 }]]);
  });

  test.each([
    ['daniel', /journey\. Both drivers will be told in the app\.$/],
    ['former', /journey\. Martin Doyle has no access, so won’t be told\. Sofia Marchetti will be told in the app\.$/],
    [USER_ID, /journey\. Sofia Marchetti will be told in the app\.$/],
  ])('the sheet says who is told when the driver is %s', async (driver_id, expected) => {
    await openReassignmentSheet({ driver_id }, /^Sofia/);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a never-offered journey that is taken off its driver reads neither "Offered" nor "Offer again"', async () => {
    const server = await openReassignmentSheet({}, /^Nobody for now/);
    server.callables.reassignJourney.mockImplementation(({ driver_id }) => {
      server.updateDocument('journeys/journey', { status: 'offered', driver_id });
      return { version: 3 };
    });

    await pressButton('Confirm');

    expect(await screen.findByText('Needs a driver')).toBeOnTheScreen();
    expect(screen.getByText('Unassigned')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Offer' })).toBeOnTheScreen();
  });

  test('a started trip cannot be reassigned with an incomplete confirmation', async () => {
    await openReassignmentSheet({ status: 'en_route_pickup' }, /^Sofia/);

    await typeText('Type REASSIGN to confirm', 'REASSIG');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  test('the typed confirmation still applies after a schedule conflict', async () => {
    const journeys = [buildAssignedJourney({ id: 'other', driver_id: 'sofia' })];
    const server = await openReassignmentSheet({ status: 'arrived_pickup' }, /^Sofia/, { journeys });
    server.callables.reassignJourney.mockRejectedValueOnce(CONFLICT_REFUSAL);

    await typeText('Type REASSIGN to confirm', 'reassign ');
    await pressButton('Confirm');
    await pressButton('Assign anyway');

    await screen.findByText('Assigned to Sofia Marchetti');
    expect(server.callables.reassignJourney.mock.lastCall).toMatchObject([
      { confirmation: 'reassign ', confirmed_conflict_ids: ['other'] },
    ]);
  });

  test.each([
    [3, 'Start undone. It stays with Daniel Mensah'],
    [2, 'It stays with Daniel Mensah, unchanged'],
  ])('undoing a start that leaves version %d reads "%s"', async (version, expected) => {
    const server = await openReassignmentSheet({ status: 'en_route_pickup' }, /^Keep Daniel Mensah. Undo the start/);
    server.callables.reassignJourney.mockResolvedValue({ version });

    await typeText('Type REASSIGN to confirm', 'REASSIGN');
    await pressButton('Confirm');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('turning down a request on a running trip neither warns of a stop nor confirms one', async () => {
    const overrides = { status: 'en_route_pickup', reassignment_request: REASSIGNMENT_REQUEST };
    const server = await openReassignmentSheet(overrides, 'Keep Daniel Mensah. Turn down their request');
    await findHeading('Turn down the request?');
    expect(screen.queryByText(/will be stopped/)).toBeNull();

    await pressButton('Confirm');

    await findHeading('Journey');
    expect(server.callables.reassignJourney.mock.calls).toMatchObject([[{ driver_id: 'daniel', confirmation: '' }]]);
  });

  test('a trip that starts while the sheet is open is refused by the version that the owner saw', async () => {
    const server = await openReassignmentSheet({}, /^Sofia/);
    server.updateDocument('journeys/journey', { status: 'en_route_pickup', version: 3 });
    server.callables.reassignJourney.mockRejectedValue(createRefusal('version_conflict'));

    await pressButton('Confirm');

    expect(await screen.findByText(/the journey had just changed/)).toBeOnTheScreen();
    expect(screen.getByText('En route')).toBeOnTheScreen();
    expect(server.callables.reassignJourney.mock.calls).toMatchObject([[{ version: 2 }]]);
  });
});
