import * as v from 'valibot';

import { PUSH_PLATFORMS } from './documents';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  EmailSchema,
  EpochMsSchema,
  IdSchema,
} from './field-schemas';
import { JourneyEditSchema, JourneyFieldsSchema } from './journey-fields';
import { JOURNEY_STATUSES } from './journey-status';
import { LIMITS } from './limits';
import { CODE_LENGTH, normalizeCode } from './sign-in';

const VersionSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const NameSchema = createRequiredTextSchema(LIMITS.maxNameLength);
const ConflictIdsSchema = v.nullish(v.array(IdSchema), []);

/** An answer that arrives after `valid_until` is refused, so the app can then be certain that it had no effect. */
const OFFER_ANSWER_ENTRIES = {
  offer_id: IdSchema,
  journey_id: v.nullish(IdSchema, null),
  valid_until: v.nullish(EpochMsSchema, null),
};

/** The sender's time. It shows whether the clock that timed the request's tap or points is correct. */
const SentAtSchema = v.nullish(EpochMsSchema, null);

export const REQUEST_SCHEMAS = {
  requestCode: v.object({ email: EmailSchema }),
  verifyCode: v.object({
    email: EmailSchema,
    code: v.pipe(v.string(), v.transform(normalizeCode), v.length(CODE_LENGTH)),
    request_id: v.nullish(IdSchema, null),
  }),
  getServerTime: v.object({}),
  setPushToken: v.pipe(
    v.object({
      token: v.nullable(createRequiredTextSchema(LIMITS.maxPushTokenLength)),
      platform: v.nullish(v.picklist(PUSH_PLATFORMS), null),
    }),
    v.forward(
      v.check(({ token, platform }) => token === null || platform !== null, 'Expected a platform with the token'),
      ['platform'],
    ),
  ),
  acceptOffer: v.object({ ...OFFER_ANSWER_ENTRIES, confirmed_conflict_ids: ConflictIdsSchema }),
  declineOffer: v.object({ ...OFFER_ANSWER_ENTRIES, reason: v.nullish(createTextSchema(LIMITS.maxReasonLength)) }),
  requestReassignment: v.object({ journey_id: IdSchema, reason: createRequiredTextSchema(LIMITS.maxReasonLength) }),
  withdrawReassignmentRequest: v.object({ journey_id: IdSchema }),
  changeStage: v.object({
    journey_id: IdSchema,
    to_status: v.picklist(JOURNEY_STATUSES),
    version: VersionSchema,
    request_id: IdSchema,
    occurred_at: EpochMsSchema,
    sent_at: SentAtSchema,
    /** The `updated_at` of the journey that the phone showed at `occurred_at`. */
    journey_updated_at: v.nullish(EpochMsSchema),
    declaration: v.nullish(v.object({ rested: v.boolean(), unimpaired: v.boolean(), fit: v.boolean() })),
  }),
  // The handler parses each point separately, so that one malformed point does not fail its batch.
  ingestPoints: v.object({
    points: v.pipe(v.array(v.unknown()), v.maxLength(LIMITS.maxPointsPerBatch)),
    /** When this phone began to track the trip. Of a driver's phones, the one that began last gives the live position. */
    tracking_started_at: v.nullish(EpochMsSchema, null),
    sent_at: SentAtSchema,
  }),
  getRelayNumber: v.object({ journey_id: IdSchema }),
  sendPassengerMessage: v.object({
    message_id: IdSchema,
    journey_id: IdSchema,
    body: createRequiredTextSchema(LIMITS.maxMessageLength),
  }),
  createJourney: v.object({ journey_id: IdSchema, journey_fields: JourneyFieldsSchema }),
  updateJourney: v.object({
    journey_id: IdSchema,
    version: VersionSchema,
    journey_fields: JourneyEditSchema,
    confirmed_conflict_ids: ConflictIdsSchema,
  }),
  offerJourney: v.object({
    journey_id: IdSchema,
    driver_ids: v.pipe(v.array(IdSchema), v.nonEmpty(), v.maxLength(LIMITS.maxOfferedDrivers)),
    expires_at: v.nullish(EpochMsSchema, null),
    version: v.nullish(VersionSchema, null),
  }),
  withdrawOffer: v.object({ offer_id: IdSchema }),
  assignJourney: v.object({
    journey_id: IdSchema,
    version: VersionSchema,
    driver_id: IdSchema,
    confirmed_conflict_ids: ConflictIdsSchema,
  }),
  reassignJourney: v.object({
    journey_id: IdSchema,
    version: VersionSchema,
    driver_id: v.nullable(IdSchema),
    confirmed_conflict_ids: ConflictIdsSchema,
    confirmation: v.nullish(v.string()),
  }),
  cancelJourney: v.object({ journey_id: IdSchema, version: VersionSchema }),
  deleteJourney: v.object({ journey_id: IdSchema }),
  resetSignInLimits: v.object({ driver_id: IdSchema }),
  deleteSavedAddress: v.object({ address_id: IdSchema }),
  createDriver: v.object({ email: EmailSchema, display_name: NameSchema }),
  updateDriver: v.object({
    driver_id: IdSchema,
    display_name: v.nullish(NameSchema),
    authorised: v.nullish(v.boolean()),
  }),
};

export type CallableName = keyof typeof REQUEST_SCHEMAS;

/** A request as the client sends it. */
export type CallableRequest<Name extends CallableName> = v.InferInput<(typeof REQUEST_SCHEMAS)[Name]>;

/** A request as its handler receives it: trimmed, and with its defaults. */
export type ParsedRequest<Name extends CallableName> = v.InferOutput<(typeof REQUEST_SCHEMAS)[Name]>;

interface VersionResponse {
  version: number;
}

interface Responses {
  verifyCode: { token: string };
  getServerTime: { server_time: number };
  acceptOffer: { journey_id: string };
  changeStage: VersionResponse;
  ingestPoints: { stored_count: number; duplicate_count: number; rejected_count: number; ended_journey_ids: string[] };
  getRelayNumber: { relay_number: string; pin: string };
  createJourney: VersionResponse;
  updateJourney: VersionResponse;
  offerJourney: VersionResponse & { offer_ids: string[]; created_count: number; extended_count: number };
  assignJourney: VersionResponse;
  reassignJourney: VersionResponse;
  cancelJourney: VersionResponse;
  createDriver: { driver_id: string };
}

export type CallableResponse<Name extends CallableName> = Name extends keyof Responses ? Responses[Name] : void;
