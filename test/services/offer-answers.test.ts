import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@landau/domain';

import { ConnectionError } from '@/api-client/errors';

import { buildOffer } from '../support/documents';
import { createRefusal } from '../support/fake-server';
import { advanceTime, installFakeTimers, NOW_MS } from '../support/fake-timers';
import { getRuntime, restartServices, signInOnData } from '../support/phone';

const EXPIRED_REQUEST = createRefusal('invalid_request', { field: 'valid_until' });
const LOST_RESPONSE = new ConnectionError('Response lost');

let offer, phone, acceptOffer;

installFakeTimers();
beforeEach(async () => {
  offer = buildOffer();
  phone = await signInOnData({ offers: [offer] });
  ({ acceptOffer } = phone.server.callables);
});

const getAnswers = () => getRuntime(phone).offerAnswers.store.getState();

async function tapAccept(acceptedOffer = offer) {
  await getRuntime(phone).offerAnswers.answerOffer(acceptedOffer, { action: 'accept' });
  await advanceTime();
}

test('an accept names its journey, and is valid for 15 seconds', async () => {
  acceptOffer.mockResolvedValue({});

  await tapAccept();

  expect(acceptOffer.mock.calls).toEqual([
    [{ offer_id: offer.id, journey_id: offer.journey_id, valid_until: NOW_MS + 15 * SECOND_MS }],
  ]);
});

test.each([
  [createRefusal('offer_unavailable'), { phase: 'unavailable' }],
  [createRefusal('schedule_conflict', { journey_ids: ['other'] }), { phase: 'conflict', conflict_ids: ['other'] }],
  [createRefusal('invalid_request', { field: 'reason' }), { phase: 'invalid' }],
])('%s ends the answer as %j', async (refusal, expected) => {
  acceptOffer.mockRejectedValue(refusal);

  await tapAccept();

  expect(getAnswers()).toMatchObject([expected]);
});

test('a lost response is followed by the same request', async () => {
  acceptOffer.mockRejectedValueOnce(LOST_RESPONSE).mockResolvedValue({});
  await tapAccept();

  await advanceTime(SECOND_MS);

  expect(acceptOffer.mock.calls[1]).toEqual(acceptOffer.mock.calls[0]);
  expect(getAnswers()).toMatchObject([{ phase: 'accepted' }]);
});

test('a refusal of valid_until means "still open" only once no earlier request can commit', async () => {
  acceptOffer.mockRejectedValue(EXPIRED_REQUEST);
  await tapAccept();

  await advanceTime(18 * SECOND_MS);
  expect(getAnswers()).toMatchObject([{ phase: 'checking' }]);
  await advanceTime(15 * SECOND_MS);
  expect(getAnswers()).toMatchObject([{ phase: 'open' }]);
});

describe('an accept that gets no response', () => {
  beforeEach(async () => {
    acceptOffer.mockRejectedValue(LOST_RESPONSE);
    await tapAccept();
  });

  test('is repeated with backoff, up to every 30 seconds', async () => {
    await advanceTime(5 * MINUTE_MS);

    // At 0, 1, 3, 7, 15 and 31 s, and then 8 more.
    expect(acceptOffer).toHaveBeenCalledTimes(14);
  });

  test('is not stored again for each attempt', async () => {
    const setItem = jest.spyOn(phone.storage, 'setItem');

    await advanceTime(5 * MINUTE_MS);

    expect(setItem).not.toHaveBeenCalledWith(expect.stringContaining('offer-answers'), expect.anything());
  });

  test('is not repeated in the background after its validity, and is checked on return', async () => {
    phone.lifecycle.setIsInForeground(false);
    await advanceTime(HOUR_MS);
    expect(acceptOffer).toHaveBeenCalledTimes(5);

    acceptOffer.mockResolvedValue({});
    phone.lifecycle.setIsInForeground(true);
    await advanceTime();

    expect(getAnswers()).toMatchObject([{ phase: 'accepted' }]);
  });

  test('ignores another tap', async () => {
    await tapAccept();

    expect(acceptOffer).toHaveBeenCalledTimes(1);
  });

  test('is only read after a restart, never applied', async () => {
    acceptOffer.mockClear();

    await restartServices(phone);
    await advanceTime();

    expect(acceptOffer.mock.calls).toEqual([[{ offer_id: offer.id, valid_until: 0 }]]);
  });

  test('is not repeated after sign-out', async () => {
    await phone.services.session.signOut();

    await advanceTime(MINUTE_MS);

    expect(acceptOffer).toHaveBeenCalledTimes(1);
  });
});

describe('a result', () => {
  beforeEach(async () => {
    acceptOffer.mockResolvedValue({});
    await tapAccept();
  });

  test('stays unseen across a restart', async () => {
    await restartServices(phone);

    expect(getAnswers().filter(({ is_seen }) => !is_seen)).toMatchObject([{ phase: 'accepted', offer }]);
  });

  test('that has been seen is removed by an answer made after its offer expired', async () => {
    getRuntime(phone).offerAnswers.markResultSeen(offer.id);
    await advanceTime(HOUR_MS);
    const nextOffer = buildOffer();

    await tapAccept(nextOffer);

    expect(getAnswers()).toMatchObject([{ offer_id: nextOffer.id }]);
  });

  test('that has been seen leaves storage at sign-out', async () => {
    getRuntime(phone).offerAnswers.markResultSeen(offer.id);

    await phone.services.session.signOut();

    expect([...phone.storage.entries.values()].join()).not.toContain('The Savoy');
  });
});
