import type { UserServices } from './user-services';

/** Connects each event of the phone and the server to the services that react to it, until the session ends. */
export function startTriggers(services: UserServices): void {
  const { network, lifecycle, push, clock, listeners, queries, signal } = services;
  const { connection, offerAnswers, pendingWrites, trip, pushRegistration, reminders } = services;
  let clockOffsetMs = clock.getOffset();

  function resumeRequests(): void {
    offerAnswers.checkAnswers();
    void trip.flushQueues();
    void pushRegistration.refreshRegistration();
  }

  function handleForeground(): void {
    clock.notifySubscribers();
    trip.refreshTracking().catch(console.error);
    void reminders.reconcileReminders();
    resumeRequests();
  }

  const subscriptions = [
    lifecycle.onForegroundChange((isInForeground) => {
      if (!isInForeground) return;
      void connection.restartCheck();
      handleForeground();
    }),
    network.onConnectivityChange((isConnected) => {
      if (!isConnected) connection.reportDisconnected();
      // The first report describes the link on which the first check is running.
      else if (connection.store.getState().status !== 'connecting') void connection.restartCheck();
    }),
    push.onOffer(connection.checkConnection),
    connection.store.subscribe(({ status }, previousState) => {
      if (status !== 'online') return;
      pendingWrites.flushWrites();
      if (previousState.status === 'offline') resumeRequests();
      if (clock.getOffset() !== clockOffsetMs) void reminders.reconcileReminders();
      clockOffsetMs = clock.getOffset();
    }),
    listeners.retainListener(queries.assignedJourneys, reminders.reconcileReminders),
    listeners.retainListener(queries.profile, reminders.reconcileReminders),
    pendingWrites.store.subscribe(({ preferences }, previousState) => {
      if (preferences !== previousState.preferences) void reminders.reconcileReminders();
    }),
    trip.store.subscribe(({ stages }, previousState) => {
      if (stages.pendingChanges !== previousState.stages.pendingChanges) void reminders.reconcileReminders();
    }),
  ];
  signal.addEventListener('abort', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
  handleForeground();
}
