import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

import { ROOT_DIRECTORY } from '../../dev/backend/paths';

const PREFERENCES = { notify_offers: true, reminder_minutes: 30, appearance: 'auto' };

function createProfile(role, authorised) {
  return { ...PREFERENCES, role, authorised, display_name: 'Name', email: 'name@example.com', push_token: null };
}

/** Keyed by user id. */
export const PROFILES = {
  unauthorisedDriver: createProfile('driver', false),
  unauthorisedOwner: createProfile('owner', false),
  driver: createProfile('driver', true),
  otherDriver: createProfile('driver', true),
  owner: createProfile('owner', true),
};

/** Resolves to whether the rules allow `request`, and rejects when it fails for any other reason. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

/** Gives the calling test file its own emulator project, with firestore.rules and `PROFILES` loaded. */
export function setUpRulesEnvironment() {
  const clients = new Map();
  let environment;

  /** Returns the Firestore client of `userId`, or a signed-out one for null. */
  function getClient(userId) {
    if (!clients.has(userId)) {
      const context = userId === null ? environment.unauthenticatedContext() : environment.authenticatedContext(userId);
      clients.set(userId, context.firestore());
    }
    return clients.get(userId);
  }

  function writeAsServer(documentPath, fields) {
    return environment.withSecurityRulesDisabled((context) => setDoc(doc(context.firestore(), documentPath), fields));
  }

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID()}`,
      firestore: { rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8') },
    });
    for (const [userId, profile] of Object.entries(PROFILES)) await writeAsServer(`profiles/${userId}`, profile);
  });

  afterAll(() => environment.cleanup());

  return { getClient, writeAsServer };
}
