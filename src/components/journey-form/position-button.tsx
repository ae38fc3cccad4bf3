import type { Endpoint } from '@landau/domain';

import { translate } from '@/locales/translate';

import { Button, type ButtonProps } from '../common/button';

/** An action on the map position of `endpoint`, which its accessibility label names. */
export function PositionButton({ endpoint, ...buttonProps }: ButtonProps & { endpoint: Endpoint }) {
  const accessibilityLabel = translate(`journeyForm.position.actionLabel.${endpoint}`, { action: buttonProps.label });
  return <Button variant="link" size="compact" accessibilityLabel={accessibilityLabel} {...buttonProps} />;
}
