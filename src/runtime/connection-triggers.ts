import type { ConnectionMonitor } from '@/services/connection-monitor';
import type { Unsubscribe } from '@/services/platform';

import type { CoreServices } from './create-services';

/** Makes the lists catch up at once on each event after which a listener may be behind the server. */
export function startConnectionTriggers(
  { network, lifecycle, push, clock }: CoreServices,
  connection: ConnectionMonitor,
): Unsubscribe {
  const subscriptions = [
    network.onConnectivityChange((isConnected) => {
      if (!isConnected) connection.reportDisconnected();
      // The first report describes the link on which the listeners have only just started.
      else if (connection.store.getState().status !== 'connecting') void connection.reconnect();
    }),
    lifecycle.onForegroundChange((isInForeground) => {
      if (!isInForeground) return;
      clock.notifySubscribers();
      void connection.reconnect();
    }),
    push.onOffer(() => connection.checkConnection()),
  ];
  connection.checkConnection();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
