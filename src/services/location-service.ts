import type { Coordinates } from '@landau/domain';

/** A position as the device reports it, before filtering and sampling. */
export interface LocationFix extends Coordinates {
  /** Null or negative when unknown. */
  accuracyMeters: number | null;
  /** Null or negative when unknown. */
  speedMps: number | null;
  /** Epoch milliseconds by the device clock. Fractional on iOS. */
  deviceTimeMs: number;
}

export type FixListener = (fixes: LocationFix[]) => Promise<void>;

/** `requestable`: a request shows the system prompt. `blocked`: only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export type LocationScope = 'foreground' | 'background';

export interface LocationPermission extends Record<LocationScope, PermissionStatus> {
  /** False when the user granted approximate location only. */
  isPrecise: boolean;
  /** False when location is switched off for the whole device. */
  isServiceEnabled: boolean;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, and resolves when the user has answered. */
  requestPermission(scope: LocationScope): Promise<void>;
  /** Delivers fixes to the task that the entry point defines, also after a restart. Replaces foreground updates. */
  startBackgroundUpdates(): Promise<void>;
  /** Delivers fixes to `listener` while the app is in the foreground. Replaces any running updates. */
  startForegroundUpdates(listener: FixListener): Promise<void>;
  /** Does nothing when no updates are running. */
  stopUpdates(): Promise<void>;
}
