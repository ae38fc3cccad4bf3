import { createRequiredTextSchema, DAY_MS, EpochMsSchema, IdSchema, LIMITS, PAYMENT_STATUSES } from '@landau/domain';
import * as v from 'valibot';

const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform(Date.parse),
  EpochMsSchema,
  // Events are ordered by this time, so one in the far future would block every later event.
  v.check((timeMs) => timeMs <= Date.now() + DAY_MS, 'Expected a time at most one day ahead'),
);

function defineEvent<Type extends string, Entries extends v.ObjectEntries>(type: Type, dataEntries: Entries) {
  return v.object({ type: v.literal(type), timestamp: TimestampSchema, data: v.object(dataEntries) });
}

export const InboundEventSchema = v.variant('type', [
  defineEvent('message.received', {
    journey_id: IdSchema,
    message_id: IdSchema,
    body: createRequiredTextSchema(LIMITS.maxMessageLength),
  }),
  defineEvent('earning.updated', { journey_id: IdSchema, payment_status: v.picklist(PAYMENT_STATUSES) }),
  defineEvent('relay.requested', { pin: IdSchema }),
]);

export type InboundEvent<Type = string> = Extract<v.InferOutput<typeof InboundEventSchema>, { type: Type }>;

export interface EventResponse {
  status: number;
  body: Record<string, string>;
}

export const SUCCESS_RESPONSE: EventResponse = { status: 200, body: {} };

export function createErrorResponse(status: number, error: string): EventResponse {
  return { status, body: { error } };
}
