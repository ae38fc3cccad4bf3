import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Row, RowContent } from './row';
import { Text } from './text';

export const BANNER_TONES = {
  info: {
    icon: 'information-circle',
    iconColor: 'secondaryText',
    title: 'text',
    body: 'secondaryText',
    fill: 'surface',
  },
  success: { icon: 'checkmark-circle', iconColor: 'success', title: 'text', body: 'secondaryText', fill: 'surface' },
  warning: { icon: 'warning', iconColor: 'warning', title: 'warning', body: 'text', fill: 'warningBackground' },
} as const;

export interface BannerProps {
  tone?: keyof typeof BANNER_TONES;
  icon?: IconName;
  title: string;
  body?: string;
}

/** A persistent message. `children` are its actions. */
export function Banner({ tone = 'info', icon, title, body, children }: PropsWithChildren<BannerProps>) {
  const { colors } = useTheme();
  const toneStyle = BANNER_TONES[tone];

  return (
    <Card style={[styles.banner, { backgroundColor: colors[toneStyle.fill] }]}>
      <Row accessible>
        <Icon name={icon ?? toneStyle.icon} size={22} color={toneStyle.iconColor} />
        <RowContent>
          <Text variant={body ? 'body' : 'small'} weight={body ? 'semibold' : 'medium'} color={toneStyle.title}>
            {title}
          </Text>
          {body ? (
            <Text variant="small" color={toneStyle.body}>
              {body}
            </Text>
          ) : null}
        </RowContent>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: SPACING.md },
});
