import * as v from 'valibot';

import { JOURNEY_STATUSES } from './journey-status';

/** The `details` of the HttpsError with which a callable refuses a request. */
export const RefusalSchema = v.object({
  reason: v.picklist([
    'unauthenticated',
    'not_authorised',
    'not_owner',
    'invalid_request',
    'not_found',
    'rate_limited',
    'mail_unavailable',
    'attempts_exceeded',
    'code_expired',
    'code_invalid',
    'not_configured',
    'offer_unavailable',
    'schedule_conflict',
    'not_assignee',
    'version_conflict',
    'status_not_allowed',
    'declaration_required',
    'start_window_not_open',
    'active_trip_exists',
    'driver_not_authorised',
    'confirmation_required',
    'email_in_use',
    'self_update_forbidden',
  ]),
  /** With `invalid_request`: the name of the invalid field. */
  field: v.optional(v.string()),
  /** With `invalid_request` for `passenger_phone`: what is wrong with the number. */
  phone_error: v.optional(v.picklist(['invalid', 'missing_prefix', 'has_extension'])),
  /** With `rate_limited`: when the next request is allowed. */
  retry_at: v.optional(v.number()),
  /** With `rate_limited`: the time until `retry_at`, for a signed-out app that has no clock offset yet. */
  retry_after_ms: v.optional(v.number()),
  /** With `code_invalid`: whether this attempt was the last that the code allows. */
  was_last_attempt: v.optional(v.boolean()),
  /** With `version_conflict`: the journey's current status, version and driver. */
  status: v.optional(v.picklist(JOURNEY_STATUSES)),
  version: v.optional(v.number()),
  driver_id: v.nullish(v.string()),
  /** With `schedule_conflict`: every journey that conflicts. */
  journey_ids: v.optional(v.array(v.string())),
});

export type Refusal = v.InferOutput<typeof RefusalSchema>;
export type RefusalReason = Refusal['reason'];
export type PhoneError = NonNullable<Refusal['phone_error']>;
