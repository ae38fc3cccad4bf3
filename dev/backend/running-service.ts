import { constants } from 'node:os';

const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface RunningService {
  stop(): Promise<void>;
}

interface ServiceGroup extends RunningService {
  addService(service: RunningService): void;
}

/** Returns a group that stops its services in reverse order, also before a signal or an uncaught error ends the process. */
export function createServiceGroup(): ServiceGroup {
  const services: RunningService[] = [];
  let stopPromise: Promise<void> | undefined;

  async function stopServices(): Promise<void> {
    while (services.length > 0) await services.pop()?.stop();
    EXIT_SIGNALS.forEach((signal) => process.off(signal, handleSignal));
    process.off('uncaughtException', handleUncaughtError);
  }

  function stop(): Promise<void> {
    stopPromise ??= stopServices();
    return stopPromise;
  }

  function handleSignal(signal: (typeof EXIT_SIGNALS)[number]): void {
    process.exitCode = 128 + constants.signals[signal];
    void stop().finally(() => process.exit());
  }

  function handleUncaughtError(error: Error): void {
    console.error(error);
    void stop().finally(() => process.exit(1));
  }

  EXIT_SIGNALS.forEach((signal) => process.on(signal, handleSignal));
  process.on('uncaughtException', handleUncaughtError);
  return { addService: (service) => services.push(service), stop };
}
