import type { LocationPermission } from '../location-service';

export type LocationProblem = 'service_disabled' | 'denied' | 'approximate' | 'foreground_only';

/** Returns the most severe limit that `permission` puts on tracking, or null when there is none. */
export function getLocationProblem(permission: LocationPermission): LocationProblem | null {
  if (!permission.isServiceEnabled) return 'service_disabled';
  if (permission.foreground !== 'granted') return 'denied';
  if (!permission.isPrecise) return 'approximate';
  return permission.background === 'granted' ? null : 'foreground_only';
}

export function isTripStartPermitted(permission: LocationPermission | null): boolean {
  return permission?.foreground === 'granted' && permission.isServiceEnabled;
}
