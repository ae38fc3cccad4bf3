import type { NotificationContent, PushPlatform } from '@landau/domain';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
  /** Connects and authenticates as `sendMail` does, and sends nothing. */
  verifyConnection(): Promise<void>;
}

export interface Push extends NotificationContent {
  token: string;
  platform: PushPlatform;
  /** A phone shows only the last push that it received with this id. */
  collapseId: string;
  expiresAtMs: number;
}

export interface PushFailure {
  token: string;
  error: string;
  /** APNs or FCM no longer knows `token`, so a retry cannot succeed. */
  isTokenUnregistered: boolean;
}

/** Resolves to a failure for each push that APNs or FCM is not known to have accepted. Never rejects. */
export type SendPush = (pushes: Push[]) => Promise<PushFailure[]>;

export interface WebhookEvent {
  /** The same in every delivery attempt, so that the receiver can ignore a repeat. */
  id: string;
  type: string;
  occurredAtMs: number;
  data: Record<string, unknown>;
}

export type SendWebhook = (event: WebhookEvent) => Promise<void>;

/** The external dependencies of the functions. Null means that the operator has not configured that system. */
export interface Adapters {
  readonly mailer: Mailer;
  readonly sendPush: SendPush | null;
  readonly sendPassengerEvent: SendWebhook | null;
  readonly relayNumber: string | null;
  readonly loginCodeKey: string;
  readonly webhookSecret: string;
}
