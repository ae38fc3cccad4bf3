import { screen } from '@testing-library/react-native';

import { createFakeDevice, createTestPhone, findRow, openTab, pressButton } from '../../support/app';
import { signInTestUser } from '../../support/backend';
import version1Entries from './version-1.json';

const STORED_AT_MS = Date.parse('2027-01-07T10:00Z');

// The fixture stands for installed phones. Never edit it: migrate instead, and add a fixture for the new version.
describe('a phone with format version 1, opened offline', () => {
  let phone;

  beforeEach(async () => {
    phone = await createTestPhone({ device: createFakeDevice({ clockErrorMs: STORED_AT_MS - Date.now() }) });
    for (const [key, value] of Object.entries(version1Entries)) await phone.storage.setItem(key, JSON.stringify(value));
    phone.startProcess();
    await signInTestUser(phone.firebase.auth, version1Entries['landau/device/session'].value);
    phone.setAirplaneMode(true);
    phone.launchApp();
  });

  test('has its session and last sync time', async () => {
    expect(await screen.findByText('Offline. Last synced at 09:55')).toBeOnTheScreen();
  });

  test('has its offers and pending answers', async () => {
    expect(await findRow(/Holland Park.*Checking…/)).toBeOnTheScreen();
  });

  test('has its assigned journeys and notices', async () => {
    await openTab('Assigned');

    expect(await findRow(/Belgravia.*Arrived/)).toBeOnTheScreen();
    expect(screen.getByText('1 → 2')).toBeOnTheScreen();
  });

  test('has its completed journeys', async () => {
    await openTab('Completed');

    expect(await findRow(/Paddington/)).toBeOnTheScreen();
  });

  test('has its unsent preferences', async () => {
    await findRow();

    expect(phone.systemUi.setAppearance.mock.calls).toEqual([['dark']]);
  });

  test('has its unsent stages, points and messages', async () => {
    await openTab('Settings');
    await pressButton('Sign out');

    expect(await screen.findByText('1 stage not sent yet')).toBeOnTheScreen();
    expect(screen.getByText('1 location update not sent yet')).toBeOnTheScreen();
    expect(screen.getByText('1 message not sent')).toBeOnTheScreen();
  });
});
