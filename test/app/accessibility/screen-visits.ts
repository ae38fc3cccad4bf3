import { HOUR_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { findRow, openRow, openTab, pressButton, pressControl, typeText } from '../../support/app';
import {
  advanceJourney,
  createAcceptedJourney,
  createAssignedJourney,
  createOfferedJourney,
  createTestDriver,
  createTestOwner,
} from '../../support/backend';

/** Creates users whose screens all have content. No visit changes this data, so the tests of a file can share it. */
export async function createVisitData(profileOverrides) {
  const [owner, driver, drivingDriver] = await Promise.all([
    createTestOwner(profileOverrides),
    createTestDriver(profileOverrides),
    createTestDriver(profileOverrides),
  ]);
  await advanceJourney(driver, (await createAcceptedJourney(owner, driver)).id, 'completed');
  await advanceJourney(drivingDriver, (await createAcceptedJourney(owner, drivingDriver)).id, 'arrived_pickup');
  await createAssignedJourney(owner, driver);
  const offeredJourney = await createOfferedJourney(owner, [driver], { expires_at: Date.now() + HOUR_MS });
  return { owner, driver, drivingDriver, offeredJourney };
}

const findHeading = (name) => screen.findByRole('heading', { name });
const findButton = (name) => screen.findByRole('button', { name });

async function openOffer() {
  await openRow();
  await findButton('Accept');
}

async function openJourney() {
  await openTab('Assigned');
  await openRow();
  await findButton('Call dispatch');
}

async function openEarnings() {
  await openTab('Earnings');
  await findButton(/, Pending$/);
}

async function openDispatch() {
  await openTab('Dispatch');
  await screen.findByText('Needs you');
}

async function openDispatchJourney({ phone, offeredJourney }) {
  phone.push.emitNotificationPress({ type: 'dispatch', journey_id: offeredJourney.id });
  await screen.findByText(offeredJourney.passenger_name);
}

async function openDrivers({ driver }) {
  await openDispatch();
  await pressButton('Drivers');
  await typeText('Find a driver by name', driver.displayName);
  await findButton(new RegExp(`^${driver.displayName}`));
}

/** Returns a visit that continues from `openParent` through a button, to the screen or sheet titled `heading`. */
function createChildVisit(openParent, buttonName, heading) {
  return async (visitData) => {
    await openParent(visitData);
    await pressButton(buttonName);
    await findHeading(heading);
  };
}

const openDeclineSheet = createChildVisit(openOffer, 'Decline', 'Decline this offer?');

/** Each entry is the name of a route or a sheet, the key of the user who sees it, and a function that opens it. */
export const SCREEN_VISITS = [
  ['Offers', 'driver', () => findRow()],
  ['Assigned', 'driver', () => openTab('Assigned').then(() => findButton(/^Got it/))],
  ['Completed', 'driver', () => openTab('Completed').then(() => findRow(/Completed/))],
  ['the sort sheet', 'driver', createChildVisit(() => findRow(), /^Sort by/, 'Sort by')],
  ['Offer', 'driver', openOffer],
  ['the decline sheet', 'driver', () => openDeclineSheet().then(() => pressControl('radio', 'Something else'))],
  ['the conflict sheet', 'driver', createChildVisit(openOffer, 'Accept', 'Can you do both?')],
  ['Journey', 'drivingDriver', openJourney],
  ['the navigation sheet', 'driver', createChildVisit(openJourney, 'Navigate to pickup', 'Navigate to pickup')],
  ['the reassignment sheet', 'driver', createChildVisit(openJourney, /^I can’t do/, 'Ask dispatch to reassign it')],
  ['Declaration', 'driver', createChildVisit(openJourney, 'Start trip', 'Fitness declaration')],
  ['Messages', 'drivingDriver', createChildVisit(openJourney, 'Message', 'Messages')],
  ['Earnings', 'driver', openEarnings],
  ['Earning', 'driver', createChildVisit(openEarnings, /, Pending$/, 'Earning')],
  ['Settings', 'driver', () => openTab('Settings').then(() => findButton('Sign out'))],
  ['Dispatch', 'owner', openDispatch],
  ['NewJourney', 'owner', createChildVisit(openDispatch, 'New journey', 'New journey')],
  ['LiveMap', 'owner', createChildVisit(openDispatch, 'Live map', 'Live map')],
  ['DispatchJourney', 'owner', openDispatchJourney],
  ['EditJourney', 'owner', createChildVisit(openDispatchJourney, 'Edit', 'Edit journey')],
  ['OfferJourney', 'owner', createChildVisit(openDispatchJourney, 'Offer to more', 'Offer journey')],
  ['AssignJourney', 'owner', createChildVisit(openDispatchJourney, 'Assign', 'Assign journey')],
  ['the cancel sheet', 'owner', createChildVisit(openDispatchJourney, 'Cancel journey', 'Cancel this journey?')],
  ['Drivers', 'owner', openDrivers],
  [
    'Driver',
    'owner',
    (visitData) =>
      openDrivers(visitData)
        .then(() => pressButton(/^Test driver/))
        .then(() => findButton('Remove access')),
  ],
  ['NewDriver', 'owner', createChildVisit(openDrivers, 'Add driver', 'New driver')],
];
