import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAIN_CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonColors {
  text: ColorName;
  icon?: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { text: 'onPrimaryFill', fill: 'primaryFill' },
  outline: { text: 'text', border: 'controlBorder' },
  subtle: { text: 'text', border: 'border' },
  soft: { text: 'text', icon: 'primary', fill: 'primarySoft' },
  destructive: { text: 'error', border: 'error' },
  link: { text: 'primary' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** `main` is 56 pt high and `compact` 44 pt. */
  size?: 'main' | 'compact';
  icon?: IconName;
  /** In a narrow layout, shows `icon` without `label`. */
  isCollapsible?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isPending?: boolean;
  /** This button's share of the spare width of a `ButtonRow`. */
  flexGrow?: number;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', size = 'main', icon, isDisabled = false, isPending = false, flexGrow } = props;
  const { colors } = useTheme();
  const isCollapsed = useIsLayoutNarrow() && props.isCollapsible;
  const disabledColors: ButtonColors = { text: 'secondaryText', fill: variant === 'link' ? undefined : 'border' };
  const buttonColors: ButtonColors = isDisabled && !isPending ? disabledColors : VARIANT_COLORS[variant];
  const { text, fill, border } = buttonColors;

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={props.onPress}
      style={[
        styles.button,
        size === 'main' && styles.main,
        flexGrow !== undefined && styles.growing,
        isCollapsed && styles.collapsed,
        { flexGrow, backgroundColor: fill && colors[fill], borderColor: border ? colors[border] : 'transparent' },
      ]}
    >
      {isPending && <ActivityIndicator color={colors[text]} aria-hidden />}
      {icon && !isPending && <Icon name={icon} size={isCollapsed ? 20 : 16} color={buttonColors.icon ?? text} />}
      {!isCollapsed && (
        <Text variant={size === 'main' ? 'body' : 'small'} weight="medium" color={text} align="center">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** Lays buttons side by side, and wraps them when their labels do not fit. Give each a `flexGrow`. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export function IconButton({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  main: { minHeight: MAIN_CONTROL_HEIGHT },
  growing: { paddingHorizontal: SPACING.sm },
  collapsed: { paddingHorizontal: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  iconButton: { alignItems: 'center', justifyContent: 'center' },
});
