import type { Endpoint } from '@landau/domain';

import { Icon } from '../common/icon';

export function EndpointIcon({ endpoint }: { endpoint: Endpoint }) {
  return endpoint === 'pickup' ? (
    <Icon name="radio-button-on" color="primary" />
  ) : (
    <Icon name="location" color="secondaryText" />
  );
}
