import { screen } from '@testing-library/react-native';
import { lightFormat, previousSunday } from 'date-fns';

import { createFakeDevice, pressButton, pressControl } from '../../support/app';
import { createTestOwner, queryDocuments } from '../../support/backend';
import { fillForm, launchDispatch } from './fixtures';

const NEXT_YEAR = new Date().getFullYear() + 1;
/** London's clocks change on the last Sundays of March and October. */
const CLOCKS_FORWARD_DATE = lightFormat(previousSunday(new Date(NEXT_YEAR, 3, 1)), 'yyyy-MM-dd');
const CLOCKS_BACK_DATE = lightFormat(previousSunday(new Date(NEXT_YEAR, 10, 1)), 'yyyy-MM-dd');

let owner;
let phone;

beforeEach(async () => {
  owner = await createTestOwner();
  phone = await launchDispatch(owner, { device: createFakeDevice({ timeZone: 'America/New_York' }) });
  await pressButton('New journey');
  await fillForm({
    'Pickup date': `${NEXT_YEAR}-07-01`,
    'Pickup time': '09:30',
    'Pickup address': 'The Savoy, Strand',
    'Destination address': 'Heathrow Terminal 5',
    'Passenger name': 'Amara Okafor',
    'Passenger phone': '020 7946 0018',
    'Fare in GBP': '85',
  });
});

function readCreatedJourneys() {
  return queryDocuments('journeys', { created_by: owner.id });
}

async function createJourney() {
  await pressButton('Create journey');
  await screen.findByRole('button', { name: 'Offer' });
  return readCreatedJourneys();
}

async function submitWithLostResponse() {
  void phone.proxy.dropNextResponse('createJourney');
  await pressButton('Create journey');
  await screen.findByText(/couldn’t confirm that this was saved/);
}

test("the form stores what was typed, with the time in the operator's zone", async () => {
  await fillForm({ 'Fare in GBP': '£1,250.00', 'Destination coordinates': '(51.47,-0.4543)' });
  await pressControl('radio', 'MPV');

  expect(await createJourney()).toMatchObject([
    {
      status: 'draft',
      pickup_time: Date.parse(`${NEXT_YEAR}-07-01T08:30Z`),
      fare_minor: 125_000,
      vehicle_class: 'MPV',
      pickup_lat: null,
      dest_lat: 51.47,
      dest_lng: -0.4543,
    },
  ]);
});

test.each(['020 7946 0018', '+44 (0)20 7946 0018', '0044 20 7946 0018'])(
  'phone %s is stored in E.164',
  async (text) => {
    await fillForm({ 'Passenger phone': text });

    await createJourney();

    expect(await screen.findByText('+442079460018')).toBeOnTheScreen();
  },
);

test.each([
  ['1.250', /thousands or decimals/],
  ['-5', /can’t be negative/],
  ['abc', /as a number/],
  ['', /Enter the fare\./],
])('fare "%s" gets a message beside the field that names the cause', async (text, expectedMessage) => {
  await fillForm({ 'Fare in GBP': text });

  await pressButton('Create journey');

  await screen.findByText('Not saved yet. Check “Fare in GBP”.');
  expect(screen.getByHintText(expectedMessage)).toHaveAccessibleName('Fare in GBP');
});

test('a phone that the server refuses is marked, and the input stays', async () => {
  await fillForm({ 'Passenger phone': '7946' });

  await pressButton('Create journey');

  expect(await screen.findByHintText(/isn’t a full phone number/)).toHaveDisplayValue('7946');
  expect(screen.getByLabelText('Pickup address')).toHaveDisplayValue('The Savoy, Strand');
});

test('a time that the clocks skip is refused with the reason', async () => {
  await fillForm({ 'Pickup date': CLOCKS_FORWARD_DATE, 'Pickup time': '01:30' });

  await pressButton('Create journey');

  expect(await screen.findByText(/doesn’t exist on that date/)).toBeOnTheScreen();
});

test('a time that happens twice is saved only after the owner chooses which', async () => {
  await fillForm({ 'Pickup date': CLOCKS_BACK_DATE, 'Pickup time': '01:30' });
  await pressButton('Create journey');
  await screen.findByText('Choose the first or the second.');

  await pressControl('radio', /^The second/);

  expect(await createJourney()).toMatchObject([{ pickup_time: Date.parse(`${CLOCKS_BACK_DATE}T01:30Z`) }]);
});

test('a repeat after a lost response makes one journey, with what was edited in between', async () => {
  await submitWithLostResponse();

  await fillForm({ 'Fare in GBP': '85,50' });

  expect(await createJourney()).toMatchObject([{ fare_minor: 8550 }]);
});

test("a repeat after a lost response keeps another owner's edit too", async () => {
  await submitWithLostResponse();
  const [{ id, version }] = await readCreatedJourneys();
  await owner.call('updateJourney', { journey_id: id, version, journey_fields: { notes: 'Child seat' } });

  await fillForm({ 'Fare in GBP': '90' });

  expect(await createJourney()).toMatchObject([{ fare_minor: 9000, notes: 'Child seat' }]);
});

test('leaving with unsaved input asks first, and Keep editing keeps it', async () => {
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Passenger name')).toHaveDisplayValue('Amara Okafor');
});

test('Discard closes the form without saving', async () => {
  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('heading', { name: 'Dispatch' })).toBeOnTheScreen();
  expect(await readCreatedJourneys()).toEqual([]);
});

test('a new journey shows an id that can be typed as a command-line value', async () => {
  const [{ id }] = await createJourney();

  expect(id).toMatch(/^[0-9A-Z]{12}$/);
  expect(screen.getByText(`Journey ID: ${id}`)).toBeOnTheScreen();
});
