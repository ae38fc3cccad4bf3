import { LocationPointSchema, type LocationPoint } from '@landau/domain';
import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { createStoredValue, getUserKey } from '../storage';
import type { TripContext } from './trip-store';

const MAX_QUEUED_POINTS = 2000;
const POINTS_PER_CHUNK = 50;

const ChunkSchema = v.array(LocationPointSchema);

interface Chunk {
  index: number;
  points: LocationPoint[];
  /** The stored copy has to be written or removed. Stays set after a failed write, so that the next one repeats it. */
  isDirty: boolean;
}

export type PointQueue = ReturnType<typeof createPointQueue>;

/** Stores points in numbered chunks, one key each, so that appending a point writes only the last chunk. */
export function createPointQueue({ userId, storage, store, signal }: TripContext) {
  const keyPrefix = getUserKey(userId, 'trip/points/');
  const mutex = new Mutex();
  let chunks: Chunk[] = [];
  let isLoaded = false;

  const getStoredChunk = (index: number) => createStoredValue(storage, `${keyPrefix}${index}`, ChunkSchema);
  const countPoints = () => chunks.reduce((count, chunk) => count + chunk.points.length, 0);

  async function readChunks(): Promise<Chunk[]> {
    const indexes = (await storage.getAllKeys())
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => Number(key.slice(keyPrefix.length)))
      .sort((first, second) => first - second);
    return Promise.all(
      indexes.map(async (index) => {
        // A corrupt chunk reads as undefined, and the next write removes it.
        const points = await getStoredChunk(index).read();
        return { index, points: points ?? [], isDirty: points === undefined };
      }),
    );
  }

  /** A partly dropped chunk is not rewritten, because loading drops the same points again. */
  function dropExcessPoints(): void {
    let excessCount = countPoints() - MAX_QUEUED_POINTS;
    for (const chunk of chunks) {
      if (excessCount <= 0) return;
      excessCount -= chunk.points.splice(0, excessCount).length;
      chunk.isDirty ||= chunk.points.length === 0;
    }
  }

  async function writeDirtyChunks(): Promise<void> {
    for (const chunk of chunks.filter(({ isDirty }) => isDirty)) {
      if (signal.aborted) return;
      const storedChunk = getStoredChunk(chunk.index);
      await (chunk.points.length > 0 ? storedChunk.write(chunk.points) : storedChunk.remove());
      chunk.isDirty = false;
    }
    chunks = chunks.filter((chunk) => chunk.points.length > 0);
  }

  /** Rejects when the queue cannot be read. After a failed write, the points are still sent from memory. */
  function runExclusive<Result>(operation: () => Result): Promise<Result> {
    return mutex.runExclusive(async () => {
      if (!isLoaded) {
        chunks = await readChunks();
        isLoaded = true;
        dropExcessPoints();
      }
      const result = operation();
      await writeDirtyChunks().catch(console.error);
      store.setState({ unsentPointCount: countPoints(), oldestPointTimeMs: chunks[0]?.points[0]?.recorded_at });
      return result;
    });
  }

  function appendPoint(point: LocationPoint): void {
    const lastChunk = chunks.at(-1);
    if (lastChunk && lastChunk.points.length < POINTS_PER_CHUNK) {
      lastChunk.points.push(point);
      lastChunk.isDirty = true;
    } else {
      chunks.push({ index: lastChunk ? lastChunk.index + 1 : 0, points: [point], isDirty: true });
    }
  }

  return {
    /** Drops the oldest points beyond `MAX_QUEUED_POINTS`. */
    appendPoints: (points: LocationPoint[]) =>
      runExclusive(() => {
        points.forEach(appendPoint);
        dropExcessPoints();
      }),
    readPoints: () => runExclusive(() => chunks.flatMap((chunk) => chunk.points)),
    /** Removes each point for which `updatePoint` returns null. */
    updatePoints: (updatePoint: (point: LocationPoint) => LocationPoint | null) =>
      runExclusive(() => {
        for (const chunk of chunks) {
          const points = chunk.points.flatMap((point) => updatePoint(point) ?? []);
          chunk.isDirty ||= chunk.points.some((point, index) => point !== points[index]);
          chunk.points = points;
        }
      }),
  };
}
