import { findTripInterval, getStageRefusalReason, isActiveStatus, isScheduledStatus } from '@landau/domain';

import { ConnectionError, RefusalError } from '@/api-client/errors';

export const DRIVER_ID = 'driver-1';

function createRefusal(reason, details) {
  return new RefusalError(reason, { reason, ...details });
}

/** An in-memory model of `changeStage` and `ingestPoints` for one driver, built on the domain rules. */
export function createModelServer(getTime) {
  const journeys = new Map();
  const intervals = new Map();
  const server = {
    /** `online`, `offline`, `losing_responses` or `not_authorised`. */
    connection: 'online',
    requests: [],
    events: [],
    points: [],
    addJourney,
    updateJourney,
    callFunction,
    getJourney: (id) => journeys.get(id),
    listScheduledJourneys: () =>
      [...journeys.values()].filter(({ driver_id, status }) => driver_id === DRIVER_ID && isScheduledStatus(status)),
  };

  function addJourney(id) {
    const route = { pickup_address: 'Belgravia', dest_address: 'City Airport' };
    const times = { pickup_time: getTime(), updated_at: getTime() };
    journeys.set(id, { id, driver_id: DRIVER_ID, status: 'assigned', version: 2, ...times, ...route });
    intervals.set(id, []);
  }

  function isDriving(id) {
    return journeys.get(id).driver_id === DRIVER_ID && isActiveStatus(journeys.get(id).status);
  }

  function updateJourney(id, fields, timeMs = getTime()) {
    const wasDriving = isDriving(id);
    journeys.set(id, { ...journeys.get(id), ...fields, version: journeys.get(id).version + 1, updated_at: getTime() });
    if (wasDriving === isDriving(id)) return;
    if (wasDriving) intervals.get(id).at(-1).ended_at = timeMs;
    else intervals.get(id).push({ driver_id: DRIVER_ID, started_at: timeMs, ended_at: null });
  }

  function changeStage(request) {
    const journey = journeys.get(request.journey_id);
    const event = server.events.find(({ request_id }) => request_id === request.request_id);
    if (event) return { version: event.version + 1 };
    if (journey.driver_id !== DRIVER_ID) throw createRefusal('not_assignee');
    const { status, version, driver_id } = journey;
    if (version !== request.version) throw createRefusal('version_conflict', { status, version, driver_id });
    const reason = getStageRefusalReason(journey, {
      toStatus: request.to_status,
      declaration: request.declaration,
      occurredAtMs: request.occurred_at,
      hasActiveTrip: [...journeys.keys()].some(isDriving),
    });
    if (reason) throw createRefusal(reason);

    updateJourney(journey.id, { status: request.to_status }, request.occurred_at);
    server.events.push(request);
    return { version: request.version + 1 };
  }

  function ingestPoints({ points }) {
    for (const point of points) {
      const isInTrip = findTripInterval(intervals.get(point.journey_id), DRIVER_ID, point.recorded_at, getTime());
      if (isInTrip && !server.points.some(({ id }) => id === point.id)) server.points.push(point);
    }
    return { ended_journey_ids: [...new Set(points.map((point) => point.journey_id))].filter((id) => !isDriving(id)) };
  }

  async function callFunction(name, request) {
    if (server.connection === 'offline') throw new ConnectionError(`${name}: connection refused`);
    if (server.connection === 'not_authorised') throw createRefusal('not_authorised');
    if (name === 'getServerTime') return { server_time: getTime() };
    if (Math.abs(request.sent_at - getTime()) > 30_000) throw createRefusal('invalid_request', { field: 'sent_at' });
    server.requests.push({ name, ...request });
    const response = { changeStage, ingestPoints }[name](request);
    if (server.connection === 'losing_responses') throw new ConnectionError(`${name}: response lost`);
    return response;
  }

  return server;
}
