import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedIn, openRow, pressButton } from '../../support/app';
import {
  createAcceptedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestJourney,
  createTestOwner,
} from '../../support/backend';
import { launchDispatch, readNextVersion, scrollToJourney } from './fixtures';

let owner;
let driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

function expectRowEnding(journey, text) {
  return waitFor(async () => expect(await scrollToJourney(journey)).toHaveAccessibleName(new RegExp(`${text}$`)));
}

test('a driver has no Dispatch tab', async () => {
  await launchSignedIn(driver);

  expect(screen.queryByLabelText('Dispatch')).toBeNull();
});

test("after a driver taps Accept, the owner's list shows the driver's name", async () => {
  const journey = await createOfferedJourney(owner, [driver]);
  const driverPhone = await launchSignedIn(driver);
  await openRow();
  await pressButton('Accept');
  await readNextVersion(journey);
  await driverPhone.killApp();

  await launchDispatch(owner);

  await expectRowEnding(journey, `Assigned, ${driver.displayName}`);
});

test('a row changes from "Needs a driver" to its pending offer count while the list is open', async () => {
  const journey = await createTestJourney(owner);
  await launchDispatch(owner);
  await expectRowEnding(journey, 'Draft, Needs a driver');

  await owner.call('offerJourney', { journey_id: journey.id, driver_ids: [driver.id] });

  await expectRowEnding(journey, 'Offered, 1 offer pending');
});

test('a cancellation that the driver has not acknowledged is listed', async () => {
  const journey = await createAcceptedJourney(owner, driver);
  await owner.call('cancelJourney', { journey_id: journey.id, version: journey.version });

  await launchDispatch(owner);

  await expectRowEnding(journey, `${driver.displayName} hasn’t acknowledged the cancellation`);
});
