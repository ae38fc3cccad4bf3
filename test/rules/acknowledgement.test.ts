import { randomUUID } from 'node:crypto';

import { deleteField, doc, serverTimestamp, Timestamp, updateDoc } from 'firebase/firestore';

import { isAllowed, setUpRulesEnvironment } from './rules-environment';

const { getClient, writeAsServer } = setUpRulesEnvironment();

const ACKNOWLEDGEMENT = { acknowledged_at: serverTimestamp() };
const PAST_TIME = Timestamp.fromMillis(1_000_000);

async function createNotice(fields = {}) {
  const noticePath = `changeNotices/${randomUUID()}`;
  await writeAsServer(noticePath, { driver_id: 'driver', notice_type: 'edited', acknowledged_at: null, ...fields });
  return noticePath;
}

function canUpdateNotice(userId, noticePath, fields) {
  return isAllowed(updateDoc(doc(getClient(userId), noticePath), fields));
}

test.each(['driver', 'owner'])('%s acknowledges their own notice with the server timestamp', async (userId) => {
  const noticePath = await createNotice({ driver_id: userId });

  expect(await canUpdateNotice(userId, noticePath, ACKNOWLEDGEMENT)).toBe(true);
});

test.each([null, 'otherDriver', 'owner'])("user %s cannot acknowledge a driver's notice", async (userId) => {
  expect(await canUpdateNotice(userId, await createNotice(), ACKNOWLEDGEMENT)).toBe(false);
});

test.each(['noProfile', 'unauthorisedDriver', 'unauthorisedOwner'])(
  '%s cannot acknowledge their own notice',
  async (userId) => {
    const noticePath = await createNotice({ driver_id: userId });

    expect(await canUpdateNotice(userId, noticePath, ACKNOWLEDGEMENT)).toBe(false);
  },
);

test.each([
  ['a client timestamp', { acknowledged_at: PAST_TIME }],
  ['a boolean', { acknowledged_at: true }],
  ['the field removed', { acknowledged_at: deleteField() }],
  ['a changed notice_type', { ...ACKNOWLEDGEMENT, notice_type: 'assigned' }],
  ['a changed driver_id', { ...ACKNOWLEDGEMENT, driver_id: 'otherDriver' }],
])('an acknowledgement with %s is denied', async (_description, fields) => {
  expect(await canUpdateNotice('driver', await createNotice(), fields)).toBe(false);
});

test.each([
  ['repeated', ACKNOWLEDGEMENT],
  ['cleared', { acknowledged_at: null }],
])('an acknowledgement cannot be %s', async (_description, fields) => {
  const noticePath = await createNotice({ acknowledged_at: PAST_TIME });

  expect(await canUpdateNotice('driver', noticePath, fields)).toBe(false);
});
