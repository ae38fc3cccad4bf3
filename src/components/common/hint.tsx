import { memo } from 'react';

import type { ColorName } from '@/constants/colors';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

export interface HintProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** One short line of status, with an icon so that colour is not its only signal. */
export const Hint = memo(function Hint({ icon, text, color = 'secondaryText' }: HintProps) {
  return (
    <Row>
      <Icon name={icon} color={color} />
      <Text variant="small" weight="medium" color={color}>
        {text}
      </Text>
    </Row>
  );
});

/** An inline error, announced when it appears. It renders nothing without `text`. */
export function ErrorHint({ text }: { text: string | null | undefined }) {
  useAnnouncement(text);
  return text ? <Hint icon="alert-circle" color="error" text={text} /> : null;
}

/** Says why the button below it is disabled. It renders nothing without `text`. */
export function DisabledReason({ text }: { text: string | null }) {
  if (!text) return null;
  return (
    <Text variant="small" color="secondaryText" align="center">
      {text}
    </Text>
  );
}
