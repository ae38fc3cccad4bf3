import {
  ChangeNoticeSchema,
  DAY_MS,
  foldChangeNotices,
  getEndTime,
  getJourneySummary,
  HOUR_MS,
  listFieldChanges,
} from '@landau/domain';
import fc from 'fast-check';
import * as v from 'valibot';

import { buildJourney, buildNotice, USER_ID } from '../support/documents';
import { NOW_MS, PROPERTY_OPTIONS } from './fixtures';

/** One journey of `USER_ID`, with the notices that the server writes for each action. */
function createModel(driverId = USER_ID) {
  const model = {
    journey: buildJourney({ pickup_time: NOW_MS, updated_at: NOW_MS, driver_id: driverId }),
    notices: [],
  };
  const isHeld = () => model.journey.driver_id === USER_ID;

  function commitAction(changes, noticeFields) {
    model.journey = { ...model.journey, ...changes, updated_at: model.journey.updated_at + 1 };
    if (noticeFields) model.notices.push(buildNotice(model.journey, noticeFields));
  }

  return Object.assign(model, {
    isHeld,
    editJourney(fields) {
      const changes = listFieldChanges(model.journey, { ...model.journey, ...fields });
      commitAction(fields, isHeld() && changes.length > 0 && { changes });
    },
    assignJourney: () => commitAction({ driver_id: USER_ID }, !isHeld() && { notice_type: 'assigned' }),
    acceptOffer: () => commitAction({ driver_id: USER_ID }),
    removeDriver: () => commitAction({ driver_id: 'other' }, isHeld() && { notice_type: 'removed' }),
    cancelJourney: () => commitAction({ status: 'cancelled' }, isHeld() && { notice_type: 'cancelled' }),
    changeStatus: (status) => commitAction({ status }),
    undoStart: () =>
      commitAction({ status: 'assigned' }, isHeld() && { notice_type: 'assigned', cause: 'start_undone' }),
    acknowledgeAll: () => model.notices.splice(0),
    /** Each acknowledgement is a write of its own, so any subset can have arrived. */
    acknowledgeOne: (index) => model.notices.splice(index % Math.max(1, model.notices.length), 1),
    foldNotices: (nowMs = NOW_MS) => foldChangeNotices(model.notices, isHeld() ? [model.journey] : [], nowMs),
  });
}

test('two moves of a pickup fold into one, from the first time to the last', () => {
  const model = createModel();
  model.editJourney({ pickup_time: NOW_MS + 2 * HOUR_MS });
  model.editJourney({ pickup_time: NOW_MS - HOUR_MS });

  expect(model.foldNotices()).toMatchObject([
    { type: 'edited', changes: [{ field: 'pickup_time', old_value: NOW_MS, new_value: NOW_MS - HOUR_MS }] },
  ]);
});

test('a reversed edit keeps its notice', () => {
  const model = createModel();
  model.editJourney({ passengers: 3 });
  model.editJourney({ passengers: 2 });

  expect(model.foldNotices()).toMatchObject([{ changes: [{ field: 'passengers', old_value: 2, new_value: 2 }] }]);
});

test.each([
  ['cancelJourney', 'cancelled'],
  ['removeDriver', 'removed'],
])('an assignment followed by %s folds to %s alone', (actionName, expectedType) => {
  const model = createModel(null);
  model.assignJourney();
  model[actionName]();

  expect(model.foldNotices()).toMatchObject([{ type: expectedType, changes: [] }]);
});

test.each(['assignJourney', 'acceptOffer'])(
  'a removal followed by %s says that the journey is theirs again',
  (actionName) => {
    const model = createModel();
    model.removeDriver();
    model[actionName]();

    expect(model.foldNotices()).toMatchObject([{ type: 'returned' }]);
  },
);

test('a returned journey lists an edit that was made while it was away', () => {
  const model = createModel();
  model.removeDriver();
  model.editJourney({ fare_minor: 9_000 });
  model.assignJourney();

  expect(model.foldNotices()[0].changes).toEqual([{ field: 'fare_minor', old_value: 12_500, new_value: 9_000 }]);
});

test('a removal that arrives before the journey leaves the list reads as a removal', () => {
  const model = createModel();
  const listedJourney = model.journey;
  model.removeDriver();

  expect(foldChangeNotices(model.notices, [listedJourney], NOW_MS)).toMatchObject([{ type: 'removed' }]);
});

test('an undone start no longer says that the trip is stopped once it runs again', () => {
  const model = createModel();
  model.undoStart();
  model.changeStatus('en_route_pickup');

  expect(model.foldNotices()).toMatchObject([{ type: 'edited' }]);
});

test('a completed journey is not announced as new', () => {
  const model = createModel(null);
  model.assignJourney();
  model.changeStatus('completed');

  expect(model.foldNotices()).toEqual([]);
});

test.each([
  [0, 1],
  [1, 0],
])('%i ms over a day after a cancelled journey would have ended, it has %i notices', (excessMs, expectedCount) => {
  const model = createModel();
  model.cancelJourney();

  expect(model.foldNotices(getEndTime(model.journey) + DAY_MS + excessMs)).toHaveLength(expectedCount);
});

test('a notice of a later release parses, with its unknown type, field and values', () => {
  const notice = buildNotice(buildJourney(), {
    notice_type: 'merged',
    changes: [{ field: 'stops', old_value: [], new_value: ['Soho'] }],
  });

  expect(v.parse(ChangeNoticeSchema, notice)).toMatchObject({ notice_type: 'edited', changes: [{ field: 'stops' }] });
});

describe('after any sequence of dispatch actions and acknowledgements', () => {
  const fieldsArbitrary = fc.record(
    {
      pickup_time: fc.constantFrom(NOW_MS, NOW_MS + HOUR_MS, NOW_MS + DAY_MS),
      fare_minor: fc.constantFrom(9_500, 12_500),
      sign_name: fc.constantFrom(null, 'Mr Okafor', 'Acme'),
    },
    { requiredKeys: [] },
  );
  const actionArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('editJourney'), fieldsArbitrary) },
    {
      weight: 6,
      arbitrary: fc.tuple(
        fc.constantFrom('assignJourney', 'acceptOffer', 'removeDriver', 'undoStart', 'acknowledgeAll'),
      ),
    },
    { weight: 1, arbitrary: fc.tuple(fc.constantFrom('acknowledgeOne', 'cancelJourney'), fc.nat()) },
  );

  function assertAfterEachAction(checkModel) {
    const property = fc.property(fc.array(actionArbitrary, { maxLength: 15 }), (actions) => {
      const model = createModel();
      for (const [actionName, argument] of actions) {
        if (model.journey.status !== 'cancelled' || actionName.startsWith('acknowledge')) model[actionName](argument);
        checkModel(model);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test('no notice contradicts its journey', () => {
    assertAfterEachAction(({ journey, isHeld, foldNotices }) => {
      for (const { type, summary, changes } of foldNotices()) {
        expect(type === 'removed').toBe(!isHeld());
        expect(type === 'cancelled').toBe(isHeld() && journey.status === 'cancelled');
        if (isHeld()) expect(getJourneySummary(summary)).toEqual(getJourneySummary(journey));
        expect(changes.map(({ new_value }) => new_value)).toEqual(changes.map(({ field }) => journey[field]));
      }
    });
  });

  test('a held journey with unacknowledged notices, or a final removal, shows exactly one', () => {
    assertAfterEachAction(({ notices, isHeld, foldNotices }) => {
      const isNoticeExpected = notices.length > 0 && (isHeld() || notices.at(-1).notice_type === 'removed');
      expect(foldNotices()).toHaveLength(Number(isNoticeExpected));
    });
  });
});
