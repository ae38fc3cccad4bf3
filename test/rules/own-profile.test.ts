import { APPEARANCES, REMINDER_MINUTES_OPTIONS } from '@landau/domain';
import { deleteDoc, deleteField, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { isAllowed, PROFILES, setUpRulesEnvironment } from './rules-environment';

const { getClient } = setUpRulesEnvironment();

const getOwnProfile = (userId) => doc(getClient(userId), 'profiles', userId);
const canUpdateOwnProfile = (userId, fields) => isAllowed(updateDoc(getOwnProfile(userId), fields));

describe.each(Object.keys(PROFILES))('%s', (userId) => {
  test('reads their own profile', async () => {
    expect(await isAllowed(getDoc(getOwnProfile(userId)))).toBe(true);
  });

  test('cannot delete their own profile', async () => {
    expect(await isAllowed(deleteDoc(getOwnProfile(userId)))).toBe(false);
  });

  test('cannot change their own authorisation', async () => {
    expect(await canUpdateOwnProfile(userId, { authorised: !PROFILES[userId].authorised })).toBe(false);
  });
});

test('a user with no profile can tell that it does not exist', async () => {
  const snapshot = await getDoc(getOwnProfile('noProfile'));

  expect(snapshot.exists()).toBe(false);
});

test('a user with no profile cannot create one', async () => {
  expect(await isAllowed(setDoc(getOwnProfile('noProfile'), PROFILES.driver))).toBe(false);
});

describe('preferences', () => {
  test.each([
    { notify_offers: false },
    { notify_offers: true },
    ...REMINDER_MINUTES_OPTIONS.map((minutes) => ({ reminder_minutes: minutes })),
    ...APPEARANCES.map((appearance) => ({ appearance })),
    { notify_offers: false, reminder_minutes: 15, appearance: 'dark' },
  ])('a driver sets %j', async (fields) => {
    expect(await canUpdateOwnProfile('driver', fields)).toBe(true);
  });

  test('an owner sets their own', async () => {
    expect(await canUpdateOwnProfile('owner', { appearance: 'dark' })).toBe(true);
  });

  test.each([
    { notify_offers: 'true' },
    { notify_offers: 1 },
    { notify_offers: null },
    { reminder_minutes: 45 },
    { reminder_minutes: -15 },
    { reminder_minutes: 30.5 },
    { reminder_minutes: '30' },
    { reminder_minutes: null },
    { appearance: 'sepia' },
    { appearance: 'Dark' },
    { appearance: ['dark'] },
    { appearance: null },
  ])('the invalid value %j is denied', async (fields) => {
    expect(await canUpdateOwnProfile('driver', fields)).toBe(false);
  });

  test.each(['notify_offers', 'reminder_minutes', 'appearance'])('%s cannot be removed', async (field) => {
    expect(await canUpdateOwnProfile('driver', { [field]: deleteField() })).toBe(false);
  });

  test.each(['unauthorisedDriver', 'unauthorisedOwner'])('%s cannot set their own', async (userId) => {
    expect(await canUpdateOwnProfile(userId, { appearance: 'dark' })).toBe(false);
  });

  test.each([null, 'noProfile', 'otherDriver', 'owner'])("user %s cannot set a driver's", async (userId) => {
    const request = updateDoc(doc(getClient(userId), 'profiles/driver'), { appearance: 'light' });

    expect(await isAllowed(request)).toBe(false);
  });
});

describe('server-written fields', () => {
  test.each([
    { role: 'owner' },
    { push_token: 'token' },
    { push_platform: 'ios' },
    { display_name: 'Another name' },
    { email: 'another@example.com' },
    { unknown_field: true },
  ])('a driver cannot set %j, even beside a valid preference', async (fields) => {
    expect(await canUpdateOwnProfile('driver', { ...fields, appearance: 'light' })).toBe(false);
  });

  test('an owner cannot make a driver an owner', async () => {
    expect(await isAllowed(updateDoc(doc(getClient('owner'), 'profiles/driver'), { role: 'owner' }))).toBe(false);
  });
});
