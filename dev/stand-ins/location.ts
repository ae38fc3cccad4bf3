import type {
  FixListener,
  LocationFix,
  LocationPermission,
  LocationScope,
  LocationService,
  PermissionStatus,
} from '@/services/location-service';

export interface FakeLocationService extends LocationService {
  /** The counterpart of `defineLocationTask`: `listener` receives the fixes of background updates. */
  defineTask(listener: FixListener): void;
  setPermission(changes: Partial<LocationPermission>): void;
  /** Sets the user's answer to the system prompt for `scope`. The default is `granted`. */
  setPromptResult(scope: LocationScope, status: PermissionStatus): void;
  getRequestedScopes(): LocationScope[];
  /** Returns the scope of the running updates, or null when none are running. */
  getUpdateScope(): LocationScope | null;
  /** Resolves when the listener has handled `fixes`. Does nothing when no updates are running. */
  emitFixes(fixes: LocationFix[]): Promise<void>;
}

/** Every permission is granted unless `initialPermission` says otherwise. */
export function createFakeLocationService(initialPermission: Partial<LocationPermission> = {}): FakeLocationService {
  const permission: LocationPermission = {
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    isServiceEnabled: true,
    ...initialPermission,
  };
  const promptResults: Record<LocationScope, PermissionStatus> = { foreground: 'granted', background: 'granted' };
  const listeners: Partial<Record<LocationScope, FixListener>> = {};
  const requestedScopes: LocationScope[] = [];
  let updateScope: LocationScope | null = null;

  return {
    getPermission: async () => ({ ...permission }),
    async requestPermission(scope) {
      requestedScopes.push(scope);
      if (permission[scope] === 'requestable') permission[scope] = promptResults[scope];
    },
    async startBackgroundUpdates() {
      updateScope = 'background';
    },
    async startForegroundUpdates(listener) {
      listeners.foreground = listener;
      updateScope = 'foreground';
    },
    async stopUpdates() {
      updateScope = null;
    },
    defineTask(listener) {
      listeners.background = listener;
    },
    setPermission(changes) {
      Object.assign(permission, changes);
    },
    setPromptResult(scope, status) {
      promptResults[scope] = status;
    },
    getRequestedScopes: () => [...requestedScopes],
    getUpdateScope: () => updateScope,
    async emitFixes(fixes) {
      if (updateScope !== null) await listeners[updateScope]?.(fixes);
    },
  };
}
