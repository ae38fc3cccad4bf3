import * as v from 'valibot';

import { IdSchema } from './field-schemas';

/** The data of a push or a local reminder, which says what a tap on it opens. */
export const NotificationTargetSchema = v.variant('type', [
  v.object({ type: v.literal('offer'), offer_id: IdSchema }),
  v.object({
    type: v.picklist(['journey', 'journey_removed', 'reminder', 'message', 'dispatch']),
    journey_id: IdSchema,
  }),
]);
export type NotificationTarget = v.InferOutput<typeof NotificationTargetSchema>;

export interface NotificationContent {
  title: string;
  body: string;
  target: NotificationTarget;
}
