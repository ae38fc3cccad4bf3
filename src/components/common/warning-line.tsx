import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface WarningLineProps {
  icon: IconName;
  title: string;
  details?: string[];
  onPress(): void;
}

/** A one-line summary of what needs attention, which opens it. */
export function WarningLine({ icon, title, details = [], onPress }: WarningLineProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={onPress}
      style={[styles.line, { backgroundColor: colors.warningBackground }]}
    >
      <Icon name={icon} color="warning" />
      <Text variant="small" style={styles.text}>
        <Text variant="small" weight="semibold" color="warning">
          {title}
        </Text>
        {details.map((detail) => ` · ${detail}`).join('')}
      </Text>
      <Icon name="chevron-forward" color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.detailCard,
  },
  text: { flex: 1 },
});
