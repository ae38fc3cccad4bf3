import { screen } from '@testing-library/react-native';

import {
  buildEarning,
  buildJourney,
  buildNotice,
  buildOffer,
  buildProfile,
  findRow,
  openRow,
  openTab,
  pressButton,
  pressControl,
} from '../../support/screens';

/** The data of an owner who also drives, with content on every screen. Their own journey has `status`. */
export function buildVisitData(status, profileOverrides) {
  const ownJourney = buildJourney({ status, sign_name: 'Ms Okafor' });
  const completedJourney = buildJourney({ status: 'completed' });
  return {
    profile: { role: 'owner', ...profileOverrides },
    profiles: [buildProfile({ display_name: 'Sofia Marchetti' })],
    journeys: [ownJourney, completedJourney, buildJourney({ id: 'offered', status: 'offered', driver_id: null })],
    journeyContacts: [{ id: 'offered', passenger_phone: '+442079460018' }],
    offers: [buildOffer({ journey_id: 'offered' })],
    changeNotices: [buildNotice(ownJourney, { notice_type: 'assigned' })],
    earnings: [buildEarning(completedJourney)],
  };
}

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

async function openChanges(phone) {
  phone.push.emitNotificationPress({ type: 'journey_removed', journey_id: 'removed' });
  await findButton(/^Got it/);
}

async function openEarnings() {
  await openTab('Earnings');
  await findButton(/, Pending$/);
}

async function openDispatch() {
  await openTab('Dispatch');
  await findRow(/Offered/);
}

async function openDispatchJourney(phone) {
  phone.push.emitNotificationPress({ type: 'dispatch', journey_id: 'offered' });
  await findButton('Cancel journey');
}

/** Returns a visit that continues from `openParent` through a button, to the screen or sheet titled `heading`. */
function createChildVisit(openParent, buttonName, heading) {
  return async (phone) => {
    await openParent(phone);
    await pressButton(buttonName);
    await screen.findByRole('heading', { name: heading });
  };
}

const openDeclineSheet = createChildVisit(openOffer, 'Decline', 'Decline this offer?');
const openDrivers = createChildVisit(openDispatch, 'Drivers', 'Drivers');

/** Each entry is the name of a route or a sheet, the status of the user's journey, and a function that opens it. */
export const SCREEN_VISITS = [
  ['Offers', 'assigned', () => findRow()],
  ['Assigned', 'assigned', () => openTab('Assigned').then(() => findButton(/^Got it/))],
  ['Completed', 'assigned', () => openTab('Completed').then(() => findRow(/Completed/))],
  ['the sort sheet', 'assigned', createChildVisit(() => findRow(), /^Sort by/, 'Sort by')],
  ['Offer', 'assigned', openOffer],
  ['the decline sheet', 'assigned', () => openDeclineSheet().then(() => pressControl('radio', 'Something else'))],
  ['the conflict sheet', 'assigned', createChildVisit(openOffer, 'Accept', 'Overlaps your 10:25 journey')],
  ['Changes', 'assigned', openChanges],
  ['Journey', 'arrived_pickup', openJourney],
  ['NameSign', 'arrived_pickup', createChildVisit(openJourney, 'Name sign', 'Ms Okafor')],
  ['the navigation sheet', 'assigned', createChildVisit(openJourney, 'Navigate to pickup', 'Navigate to pickup')],
  ['the reassignment sheet', 'assigned', createChildVisit(openJourney, /^I can’t do/, 'Ask dispatch to reassign it')],
  ['Declaration', 'assigned', createChildVisit(openJourney, 'Start trip', 'Fitness declaration')],
  ['Messages', 'arrived_pickup', createChildVisit(openJourney, 'Message', 'Messages')],
  ['Earnings', 'assigned', openEarnings],
  ['Earning', 'assigned', createChildVisit(openEarnings, /, Pending$/, 'Earning')],
  ['Settings', 'assigned', () => openTab('Settings').then(() => findButton('Sign out'))],
  ['Dispatch', 'assigned', openDispatch],
  ['NewJourney', 'assigned', createChildVisit(openDispatch, 'New journey', 'New journey')],
  ['LiveMap', 'arrived_pickup', createChildVisit(openDispatch, 'Live map', 'Live map')],
  ['DispatchJourney', 'assigned', openDispatchJourney],
  ['EditJourney', 'assigned', createChildVisit(openDispatchJourney, 'Edit', 'Edit journey')],
  ['OfferJourney', 'assigned', createChildVisit(openDispatchJourney, 'Offer to more', 'Offer journey')],
  ['AssignJourney', 'assigned', createChildVisit(openDispatchJourney, 'Assign', 'Assign journey')],
  ['the cancel sheet', 'assigned', createChildVisit(openDispatchJourney, 'Cancel journey', 'Cancel this journey?')],
  ['Drivers', 'assigned', openDrivers],
  ['Driver', 'assigned', createChildVisit(openDrivers, /^Sofia Marchetti/, 'Driver')],
  ['NewDriver', 'assigned', createChildVisit(openDrivers, 'Add driver', 'New driver')],
];
