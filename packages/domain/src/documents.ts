import * as v from 'valibot';

import { JOURNEY_STATUSES } from './journey-status';

// These schemas describe documents after `decodeDocument`: `id` is present and times are epoch milliseconds.

export const REMINDER_MINUTES_OPTIONS = [15, 30, 60] as const;
export const APPEARANCES = ['light', 'dark', 'auto'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export const PAYMENT_STATUSES = ['pending', 'approved', 'paid', 'disputed'] as const;
export const JOURNEY_TYPES = ['transfer', 'hourly'] as const;
export const DEFAULT_DRIVE_MINUTES_PER_10_KM = 30;

export type Appearance = (typeof APPEARANCES)[number];
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

const NullableString = v.nullish(v.string(), null);
const NullableNumber = v.nullish(v.number(), null);

export const ProfileSchema = v.object({
  id: v.string(),
  role: v.picklist(['driver', 'owner']),
  display_name: v.string(),
  email: v.string(),
  authorised: v.boolean(),
  notify_offers: v.boolean(),
  reminder_minutes: v.number(),
  appearance: v.picklist(APPEARANCES),
  push_token: NullableString,
  push_platform: v.nullish(v.picklist(PUSH_PLATFORMS), null),
  /** The last token that APNs or FCM reported as unregistered. `setPushToken` refuses it. */
  unregistered_push_token: v.nullish(v.string()),
});
export type Profile = v.InferOutput<typeof ProfileSchema>;

/** The profile fields that a user writes directly. */
export type Preferences = Pick<Profile, 'notify_offers' | 'reminder_minutes' | 'appearance'>;

export const OperatorSettingsSchema = v.object({
  name: v.string(),
  time_zone: v.string(),
  currency: v.string(),
  country: v.string(),
  dispatch_phone: v.string(),
  vehicle_classes: v.array(v.string()),
  /** The typical time to drive between two points that are 10 km apart in a straight line. */
  drive_minutes_per_10_km: v.nullish(v.number(), DEFAULT_DRIVE_MINUTES_PER_10_KM),
});
export type OperatorSettings = v.InferOutput<typeof OperatorSettingsSchema>;

/** What an offer, a notice or a push may show. It does not identify the passenger. */
export const JourneySummarySchema = v.object({
  pickup_time: v.number(),
  duration_minutes: v.number(),
  pickup_address: v.string(),
  pickup_lat: NullableNumber,
  pickup_lng: NullableNumber,
  /** Empty for an hourly hire with no destination. */
  dest_address: v.nullish(v.string(), ''),
  dest_lat: NullableNumber,
  dest_lng: NullableNumber,
  journey_type: v.nullish(v.picklist(JOURNEY_TYPES), 'transfer'),
  flight_number: NullableString,
  passengers: v.number(),
  vehicle_class: v.string(),
  fare_minor: v.number(),
  currency: v.string(),
  notes: v.nullish(v.string(), ''),
});
export type JourneySummary = v.InferOutput<typeof JourneySummarySchema>;

/** The fields of a journey document that an owner edits. */
export const JourneyDetailsSchema = v.object({
  ...JourneySummarySchema.entries,
  passenger_name: v.string(),
  sign_name: NullableString,
});
export type JourneyDetails = v.InferOutput<typeof JourneyDetailsSchema>;

export const INITIAL_JOURNEY_VERSION = 1;

export const JourneySchema = v.object({
  ...JourneyDetailsSchema.entries,
  id: v.string(),
  created_by: v.string(),
  driver_id: NullableString,
  status: v.picklist(JOURNEY_STATUSES),
  version: v.number(),
  updated_at: v.number(),
  /** When the status or the driver last changed. */
  status_changed_at: v.nullish(v.number(), 0),
  reassignment_request: v.nullish(v.object({ reason: v.string(), requested_at: v.number() }), null),
});
export type Journey = v.InferOutput<typeof JourneySchema>;

export const JourneyContactSchema = v.object({ id: v.string(), passenger_phone: v.string() });
export type JourneyContact = v.InferOutput<typeof JourneyContactSchema>;

/** An address that a journey has used, with the latest coordinates that any journey gave it. */
export const SavedAddressSchema = v.object({
  id: v.string(),
  address: v.string(),
  lat: NullableNumber,
  lng: NullableNumber,
  last_used_at: v.number(),
});
export type SavedAddress = v.InferOutput<typeof SavedAddressSchema>;

const ChangedValueSchema = v.fallback(v.nullable(v.union([v.string(), v.number()])), null);

/** A later release can name a field, and give it values, that this one does not know. */
const FieldChangeSchema = v.object({
  field: v.string(),
  old_value: ChangedValueSchema,
  new_value: ChangedValueSchema,
});
export type FieldChange = v.InferOutput<typeof FieldChangeSchema>;

export const OfferSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  driver_id: v.string(),
  state: v.picklist(['pending', 'accepted', 'declined', 'expired', 'withdrawn']),
  journey_summary: JourneySummarySchema,
  created_at: v.number(),
  expires_at: v.number(),
  closed_at: NullableNumber,
  /** In a replacement: how its terms differ from those of the driver's first offer. */
  changes: v.nullish(v.array(FieldChangeSchema), []),
  decline_reason: NullableString,
  /** Null in an offer that the owner withdrew with `withdrawOffer`. */
  withdrawal_reason: v.nullish(
    v.picklist(['journey_assigned', 'assigned_directly', 'journey_cancelled', 'replaced', 'access_removed']),
    null,
  ),
  /** The id of the offer that carries the edited terms, when `withdrawal_reason` is `replaced`. */
  replaced_by: NullableString,
});
export type Offer = v.InferOutput<typeof OfferSchema>;
export type WithdrawalReason = NonNullable<Offer['withdrawal_reason']>;

export const ChangeNoticeSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  driver_id: v.string(),
  notice_type: v.fallback(v.picklist(['assigned', 'edited', 'removed', 'cancelled']), 'edited'),
  /** Why an `assigned` notice went to the driver who already had the journey. */
  cause: v.fallback(v.nullable(v.picklist(['request_declined', 'start_undone'])), null),
  changes: v.array(FieldChangeSchema),
  journey_summary: JourneySummarySchema,
  created_at: v.number(),
  acknowledged_at: NullableNumber,
});
export type ChangeNotice = v.InferOutput<typeof ChangeNoticeSchema>;

export const EarningSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  driver_id: v.string(),
  amount_minor: v.number(),
  currency: v.string(),
  payment_status: v.picklist(PAYMENT_STATUSES),
  journey_summary: JourneySummarySchema,
  completed_at: v.number(),
  updated_at: v.number(),
});
export type Earning = v.InferOutput<typeof EarningSchema>;

export const MessageSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  /** The journey's driver when the message was stored. The journey's current driver reads the thread. */
  driver_id: NullableString,
  sender: v.picklist(['driver', 'passenger']),
  body: v.string(),
  sent_at: v.number(),
  /** Whether the passenger channel has accepted a driver's message. Null for a passenger's, and when not recorded. */
  delivery_status: v.fallback(v.nullable(v.picklist(['pending', 'delivered', 'dropped'])), null),
});
export type Message = v.InferOutput<typeof MessageSchema>;

export const LivePositionSchema = v.object({
  id: v.string(),
  journey_id: v.string(),
  driver_id: v.string(),
  lat: v.number(),
  lng: v.number(),
  accuracy_m: v.number(),
  speed_mps: NullableNumber,
  recorded_at: v.number(),
});
export type LivePosition = v.InferOutput<typeof LivePositionSchema>;
