import type { Appearance } from '@landau/domain';

import type { RegionalSettings } from '@/utils/text/formatter';

export type Unsubscribe = () => void;

export interface DeviceService {
  /** Epoch milliseconds by the device's own clock, which can be wrong. Use `ServerClock` for business rules. */
  getTime(): number;
  getRegionalSettings(): RegionalSettings;
}

export interface NetworkService {
  /** Reports the state of the link. A connected link can still have no route to the server. */
  onConnectivityChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LifecycleService {
  isInForeground(): boolean;
  onForegroundChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface HapticsService {
  playFeedback(type: 'success' | 'warning'): void;
}

export interface LinkingService {
  canOpenUrl(url: string): Promise<boolean>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SystemUiService {
  /** Applies `appearance` to the system bars and native controls. */
  setAppearance(appearance: Appearance): void;
  setBackgroundColor(color: string): void;
  hideSplashScreen(): void;
  /** Stops the screen from dimming or locking, until the returned function is called. */
  keepScreenAwake(): () => void;
}
