import { GrpcStatus, Transaction } from 'firebase-admin/firestore';

import { createTestJourney, createTestOwner } from '../support/backend';
import { queryByJourney } from './support/call-fixtures';
import { buildLocalHandlers } from './support/local-handlers';

const { commit } = Transaction.prototype;

afterEach(() => jest.restoreAllMocks());

function createGrpcError(statusName, details) {
  const code = GrpcStatus[statusName];
  return Object.assign(new Error(`${code} ${statusName}: ${details}`), { code, details });
}

async function expectSingleCancellation() {
  const owner = await createTestOwner();
  const journey = await createTestJourney(owner);

  const response = buildLocalHandlers().call(owner, 'cancelJourney', { journey_id: journey.id, version: 1 });

  await expect(response).resolves.toEqual({ version: 2 });
  expect(await queryByJourney('statusEvents', journey)).toMatchObject([{ to_status: 'cancelled' }]);
}

test('a dispatch call succeeds when its commit is applied but not acknowledged', async () => {
  jest.spyOn(Transaction.prototype, 'commit').mockImplementationOnce(async function () {
    await commit.call(this);
    throw createGrpcError('UNAVAILABLE', 'Connection dropped');
  });

  await expectSingleCancellation();
});

test('a dispatch call runs again when its commit is aborted', async () => {
  jest.spyOn(Transaction.prototype, 'commit').mockRejectedValueOnce(createGrpcError('ABORTED', 'Lock timeout'));

  await expectSingleCancellation();
});

test('a call runs again when its transaction is closed during a read', async () => {
  const error = createGrpcError('INVALID_ARGUMENT', 'Transaction is invalid or closed.');
  jest.spyOn(Transaction.prototype, 'get').mockRejectedValueOnce(error);

  await expectSingleCancellation();
});
