import { getDistanceMeters, getEndpointCoordinates, SECOND_MS, type Coordinates, type Journey } from '@landau/domain';

import { createAssignedJourneysQuery } from '@/api-client/queries/journeys';
import type { Services } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';
import { applyStageChanges } from '@/services/trip/stage-state';

import type { FakeLocationService } from './location';

const FIX_INTERVAL_SECONDS = 2;
const SPEED_MPS = 20;
const START_POSITION: Coordinates = { lat: 51.5027, lng: -0.1527 };
/** The target of a journey that has no coordinates. */
const DEFAULT_TARGET: Coordinates = { lat: 51.5054, lng: -0.0235 };

function findActiveJourney({ session }: Services): Journey | undefined {
  const { runtime } = session.store.getState();
  if (!runtime) return undefined;
  const { stages } = runtime.trip.store.getState();
  const journeys = runtime.listeners.getData(createAssignedJourneysQuery(runtime.userId));
  const journey = journeys?.find(({ id }) => id === stages.activeTrip?.journeyId);
  return journey && applyStageChanges(stages, journey);
}

function moveTowards(position: Coordinates, target: Coordinates): Coordinates {
  const fraction = Math.min(1, (SPEED_MPS * FIX_INTERVAL_SECONDS) / getDistanceMeters(position, target));
  return {
    lat: position.lat + (target.lat - position.lat) * fraction,
    lng: position.lng + (target.lng - position.lng) * fraction,
  };
}

/** While a trip runs, emits fixes on a straight line to its pickup, and from `on_board` to its destination. */
export function startSimulatedDrive(location: FakeLocationService, services: Services): void {
  let position = START_POSITION;
  location.defineTask((fixes) => recordBackgroundFixes(services, fixes));

  setInterval(() => {
    const journey = findActiveJourney(services);
    if (!journey) return;

    const target = getEndpointCoordinates(journey, journey.status === 'on_board' ? 'dest' : 'pickup');
    const nextPosition = moveTowards(position, target ?? DEFAULT_TARGET);
    const speedMps = getDistanceMeters(position, nextPosition) / FIX_INTERVAL_SECONDS;
    position = nextPosition;
    location
      .emitFixes([{ ...position, speedMps, accuracyMeters: 8, deviceTimeMs: services.device.getTime() }])
      .catch(console.error);
  }, FIX_INTERVAL_SECONDS * SECOND_MS);
}
