import {
  EarningSchema,
  JOURNEY_STATUSES,
  JourneySchema,
  JourneySummarySchema,
  LivePositionSchema,
  LocationPointSchema,
  NotificationTargetSchema,
  PUSHED_DISPATCH_ALERTS,
} from '@landau/domain';
import * as v from 'valibot';

// The documents and fields that only the functions read. As in the domain package, times are epoch milliseconds.

export const StoredJourneySchema = v.object({
  ...JourneySchema.entries,
  /** Whether the journey has ever had a driver, and so whether the passenger channel knows of it. */
  was_assigned: v.nullish(v.boolean(), false),
  trip_intervals: v.nullish(
    v.array(v.object({ driver_id: v.string(), started_at: v.number(), ended_at: v.nullable(v.number()) })),
    null,
  ),
});
export type StoredJourney = v.InferOutput<typeof StoredJourneySchema>;

export const StoredEarningSchema = v.object({
  ...EarningSchema.entries,
  /** The `timestamp` of the `earning.updated` event that set `payment_status`. */
  payment_event_at: v.nullish(v.number(), null),
});

export const StoredPointSchema = v.object({ ...LocationPointSchema.entries, driver_id: v.string() });

export const StoredLivePositionSchema = v.object({
  ...LivePositionSchema.entries,
  /** From the `ingestPoints` request that wrote this position. */
  tracking_started_at: v.nullish(v.number(), null),
});

export const StatusEventSchema = v.object({
  journey_id: v.string(),
  from_status: v.picklist(JOURNEY_STATUSES),
  to_status: v.picklist(JOURNEY_STATUSES),
  actor_id: v.string(),
  at: v.number(),
  received_at: v.number(),
  /** The journey's version after this event, which orders events that have the same `at`. */
  version: v.number(),
});

export const FitnessDeclarationSchema = v.object({
  journey_id: v.string(),
  driver_id: v.string(),
  rested: v.boolean(),
  unimpaired: v.boolean(),
  fit: v.boolean(),
  declared_at: v.number(),
});

export const LoginCodeSchema = v.object({
  code_hash: v.nullish(v.string(), null),
  /** Null for an address with no profile. */
  user_id: v.nullish(v.string(), null),
  expires_at: v.nullish(v.number(), 0),
  attempt_count: v.nullish(v.number(), 0),
  /** The `request_id` of the `verifyCode` call that used the code. */
  verified_request_id: v.nullish(v.string(), null),
  /** The requests that count towards the rate limits, oldest first. */
  requested_at: v.nullish(v.array(v.number()), []),
  delete_at: v.number(),
});

export const RelayPinSchema = v.object({ journey_id: v.string(), driver_id: v.string(), delete_at: v.number() });

/** A document that records something by existing. */
export const MarkerSchema = v.object({ delete_at: v.number() });

export const PushJobSchema = v.object({
  push_type: v.picklist([
    'offer',
    'assigned',
    'request_declined',
    'start_undone',
    'edited',
    'removed',
    'cancelled',
    'reminder',
    'message',
    'reassignment_requested',
    'needs_driver',
    'passenger_message',
    ...PUSHED_DISPATCH_ALERTS,
  ]),
  journey_summary: JourneySummarySchema,
  /** A null `user_id` addresses every owner. */
  recipients: v.array(v.object({ user_id: v.nullable(v.string()), target: NotificationTargetSchema })),
  expires_at: v.number(),
});
export type PushJob = v.InferOutput<typeof PushJobSchema>;

/** Its id is that of a journey. */
export const SentPushesSchema = v.object({
  /** By user id: the creation time of the last job about the journey that was delivered to that user. */
  job_times: v.record(v.string(), v.number()),
  delete_at: v.number(),
});

export const PassengerEventJobSchema = v.object({
  journey_id: v.string(),
  event: v.variant('type', [
    v.object({
      type: v.literal('journey.status_changed'),
      status: v.picklist(JOURNEY_STATUSES),
      driver_id: v.nullable(v.string()),
      version: v.number(),
    }),
    v.object({ type: v.literal('message.sent'), message_id: v.string(), body: v.string() }),
  ]),
  occurred_at: v.number(),
  expires_at: v.number(),
});
export type PassengerEventJob = v.InferOutput<typeof PassengerEventJobSchema>;
