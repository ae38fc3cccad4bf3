// The functions run in this process, on an outbox that has no trigger, so each test decides when a job is delivered.
import { randomUUID } from 'node:crypto';

import { collections, firestore } from '../../../functions/src/database/collections';
import { createTestDriver, createTestOwner, readJourney } from '../../support/backend';
import { dispatchJourney } from '../support/call-fixtures';
import { buildLocalHandlers } from '../support/local-handlers';
import { startLocalGateway } from './local-gateway';

let gateway, handlers, owner;

export async function createLocalUser(createTestUser, platform = 'ios') {
  const token = randomUUID();
  const user = await createTestUser({ push_token: token, push_platform: platform });
  return { ...user, token, call: (name, data) => handlers.call(user, name, data) };
}

/** Gives a test its own outbox, gateway and driver. The owner is shared by the tests of a file. */
export async function startLocalOutbox() {
  jest.replaceProperty(collections, 'pushOutbox', firestore.collection(`pushOutbox-${randomUUID()}`));
  gateway = await startLocalGateway();
  handlers = buildLocalHandlers({ sendPush: (pushes) => gateway.sendPush(pushes) });
  owner ??= await createLocalUser(createTestOwner);
  return { gateway, owner, driver: await createLocalUser(createTestDriver) };
}

/** Oldest first. */
export async function readJobs() {
  const { docs } = await collections.pushOutbox.get();
  return docs.sort((first, second) => first.createTime.toMillis() - second.createTime.toMillis());
}

export const deliverJob = (job) => handlers.runTrigger('deliverPushes', job);
export const deliverLastJob = async () => deliverJob((await readJobs()).at(-1));
export const listPushes = (user) => gateway.pushes.filter(({ token }) => token === user.token);
export const listTitles = (user) => listPushes(user).map(({ title }) => title);
export const callOnJourney = async (name, { id }, request) =>
  dispatchJourney(owner, name, await readJourney(id), request);
