import { screen } from '@testing-library/react-native';

import { advanceTime, launchOnData, openTab, pressButton } from '../../support/screens';
import { buildEarningOfAmount, getEarningRows, launchOnEarnings } from './earning-fixtures';

async function launchOnLoadedEarnings() {
  const phone = await launchOnEarnings([buildEarningOfAmount(8550, { completed_at: Date.now() })]);
  await screen.findByLabelText('This week, £85.50, 1 journey');
  await advanceTime();
  return phone;
}

async function restartOffline(phone, isoTime) {
  await phone.killApp();
  jest.setSystemTime(Date.parse(isoTime));
  phone.setAirplaneMode(true);
  phone.launchApp();
  await openTab('Earnings');
  await screen.findByText('Completed journeys');
}

describe('after an offline restart', () => {
  test('Earnings shows the stored totals with their age, and the first page', async () => {
    await restartOffline(await launchOnLoadedEarnings(), '2027-01-09T12:00Z');

    expect(screen.getByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, £85.50, 1 journey')).toBeOnTheScreen();
    expect(screen.getByText('Last updated yesterday at 09:00. Later journeys are not included.')).toBeOnTheScreen();
    expect(getEarningRows()).toEqual(['£85.50, Pending']);
  });

  test('the breakdown of a stored earning opens', async () => {
    await restartOffline(await launchOnLoadedEarnings(), '2027-01-09T12:00Z');

    await pressButton(/£85\.50, Pending$/);

    expect(await screen.findByLabelText('Fare: £85.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('You earned: £85.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup: The Savoy, Strand, London')).toBeOnTheScreen();
  });

  test("the previous week's total is not shown as this week's", async () => {
    await restartOffline(await launchOnLoadedEarnings(), '2027-01-11T00:00Z');

    expect(screen.getByLabelText('This week, Not available')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, £85.50, 1 journey')).toBeOnTheScreen();
  });

  test("the previous month's total is not shown as this month's", async () => {
    jest.setSystemTime(Date.parse('2026-12-31T12:00Z'));

    await restartOffline(await launchOnLoadedEarnings(), '2027-01-01T00:00Z');

    expect(screen.getByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
    expect(screen.getByLabelText('This month, Not available')).toBeOnTheScreen();
  });

  test('the stored page gives its age when neither total is current', async () => {
    await restartOffline(await launchOnLoadedEarnings(), '2027-02-01T12:00Z');

    expect(screen.getByText(/^Last updated on Fri 8 Jan at 09:00/)).toBeOnTheScreen();
  });

  test('a reconnect replaces the stored totals and page', async () => {
    const phone = await launchOnLoadedEarnings();
    await restartOffline(phone, '2027-01-09T12:00Z');
    phone.server.setDocuments({ earnings: [buildEarningOfAmount(1000, { completed_at: Date.now() })] });

    phone.setAirplaneMode(false);

    expect(await screen.findByLabelText('This week, £95.50, 2 journeys')).toBeOnTheScreen();
    expect(getEarningRows()).toContain('£10.00, Pending');
    expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen();
  });
});

test('signing out removes the stored totals and page', async () => {
  const phone = await launchOnLoadedEarnings();
  const getStoredText = () => [...phone.storage.entries.values()].join();
  expect(getStoredText()).toContain(':8550');

  await phone.services.session.signOut();

  expect(getStoredText()).not.toContain(':8550');
});

test('loaded totals stay when the connection is lost', async () => {
  const phone = await launchOnLoadedEarnings();

  phone.setAirplaneMode(true);

  await screen.findByText(/^Offline/);
  expect(screen.getByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
});

test('opened offline with nothing stored, Earnings says so and loads on reconnect', async () => {
  const phone = await launchOnData({ earnings: [buildEarningOfAmount(8550)] });
  phone.setAirplaneMode(true);

  await openTab('Earnings');
  expect(await screen.findByText('It will load when you are back online.')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, Not available')).toBeOnTheScreen();
  phone.setAirplaneMode(false);

  expect(await screen.findByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
});
