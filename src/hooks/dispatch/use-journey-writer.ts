import { INITIAL_JOURNEY_VERSION, type JourneyFields } from '@landau/domain';
import { useRef } from 'react';

import { ConnectionError, isRefusal } from '@/api-client/errors';
import { useRuntime } from '@/context/runtime-context';
import { buildJourneyEdit, type JourneyWithContact } from '@/utils/dispatch/journey-form';

/** What the owner has agreed to after a refusal. */
export interface SaveConfirmations {
  /** A newer version, whose changes the owner has seen. */
  version?: number;
  conflictIds?: string[];
}

/**
 * Returns a function that saves the form: as an edit of `original`, or as a new journey when that is null. It resolves
 * to the version that it wrote, or to null when no field had changed.
 */
export function useJourneyWriter(journeyId: string, original: JourneyWithContact | null) {
  const { callFunction } = useRuntime();
  // A request with no response may have been applied, so later edits are compared with its fields too.
  const baselinesRef = useRef<JourneyFields[]>(original ? [original] : []);

  async function updateJourney(fields: JourneyFields, version: number, conflictIds?: string[]): Promise<number | null> {
    const edit = buildJourneyEdit(baselinesRef.current, fields);
    if (Object.keys(edit).length === 0) return null;
    const response = await callFunction('updateJourney', {
      journey_id: journeyId,
      version,
      journey_fields: edit,
      confirmed_conflict_ids: conflictIds,
    });
    return response.version;
  }

  /** Where an earlier attempt created the journey, what has been typed since is saved as an edit. */
  async function createJourney(fields: JourneyFields, conflictIds?: string[]): Promise<number | null> {
    try {
      const { version } = await callFunction('createJourney', { journey_id: journeyId, journey_fields: fields });
      return version > INITIAL_JOURNEY_VERSION ? await updateJourney(fields, version, conflictIds) : version;
    } catch (error) {
      const existsWithOtherFields = isRefusal(error, 'invalid_request') && error.details.field === 'journey_id';
      if (!existsWithOtherFields || baselinesRef.current.length === 0) throw error;
      return updateJourney(fields, INITIAL_JOURNEY_VERSION);
    }
  }

  return async (fields: JourneyFields, { version, conflictIds }: SaveConfirmations): Promise<number | null> => {
    try {
      if (original) return await updateJourney(fields, version ?? original.version, conflictIds);
      return await createJourney(fields, conflictIds);
    } catch (error) {
      if (error instanceof ConnectionError) baselinesRef.current.push(fields);
      throw error;
    }
  };
}
