// The emulator enforces no index, but reports the shape of each query that it has run. So this follows the other suites.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AggregateField } from 'firebase-admin/firestore';

import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../../dev/config';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { firestore } from '../../functions/src/database/collections';
import { StoredPointSchema } from '../../functions/src/database/server-documents';
import { listMissingIndexes } from './index-comparison';

const QUERIES_DIRECTORY = path.join(__dirname, '../../src/api-client/queries');
const PROJECT_PATH = `projects/${DEV_PROJECT_ID}`;
const INDEX_USAGE_URL = `http://${DEV_HOST}:${DEV_PORTS.firestore}/emulator/v1/${PROJECT_PATH}:indexUsage?database=${PROJECT_PATH}/databases/(default)`;

function buildQuery({ collection, filters = [], order }) {
  const query = filters.reduce(
    (partialQuery, filter) => partialQuery.where(...filter),
    firestore.collection(collection),
  );
  return order ? query.orderBy(...order) : query;
}

const fetchSum = (source, field) =>
  buildQuery(source)
    .aggregate({ sum: AggregateField.sum(field) })
    .get();

/** A number serves as an id, a time and a count. */
const DEFAULT_ARGUMENT_LISTS = [[1, 1, 1]];
/** For each function whose arguments decide the shape of its query. */
const ARGUMENT_LISTS = {
  createClosedJourneysQuery: [
    ['driver', 'pickup_time', 1],
    ['driver', 'fare_minor', 1],
  ],
  createEarningsQuery: [
    ['driver', 'all', 1],
    ['driver', 'paid', 1],
  ],
  fetchEarningsTotal: [[{ fetchSum }, { driverId: 'driver', currency: 'GBP', range: { startMs: 0, endMs: 1 } }]],
};

/** Most screens are tested without the emulator, so their queries have not reached it. */
async function runAppQueries() {
  const modules = readdirSync(QUERIES_DIRECTORY).map((fileName) => require(path.join(QUERIES_DIRECTORY, fileName)));
  const queries = modules.flatMap(Object.entries).flatMap(([name, value]) => {
    if (typeof value !== 'function') return value;
    return (ARGUMENT_LISTS[name] ?? DEFAULT_ARGUMENT_LISTS).map((argumentList) => value(...argumentList));
  });
  const sources = (await Promise.all(queries)).map((query) => query?.source).filter((source) => source?.collection);
  await Promise.all(sources.map((source) => buildQuery(source).limit(1).get()));
}

let reports;
beforeAll(async () => {
  await runAppQueries();
  ({ reports } = await (await fetch(INDEX_USAGE_URL)).json());
});
afterAll(() => firestore.terminate());

test('firestore.indexes.json has the index of every query', () => {
  expect(listMissingIndexes(reports, indexes)).toEqual([]);
});

test('an index whose order has the wrong direction is reported as missing', () => {
  const ascendingIndexes = JSON.parse(JSON.stringify(indexes).replaceAll('DESCENDING', 'ASCENDING'));

  expect(listMissingIndexes(reports, ascendingIndexes)).toContain('earnings: driver_id, completed_at DESCENDING');
});

test('an equality with an ascending range needs an index', () => {
  expect(listMissingIndexes(reports, [])).toContain('offers: driver_id, closed_at ASCENDING');
});

test('a location point is indexed only by its journey and its driver', () => {
  const isExempt = (field) =>
    fieldOverrides.some(
      ({ collectionGroup, fieldPath }) => collectionGroup === 'locationPoints' && fieldPath === field,
    );
  const indexedFields = Object.keys(StoredPointSchema.entries).filter((field) => field !== 'id' && !isExempt(field));

  expect(indexedFields.sort()).toEqual(['driver_id', 'journey_id']);
});
