import type { JourneyNotice } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';

import { Icon } from '../common/icon';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

const COUNTED_TYPES = ['cancelled', 'removed'] as const;

/** Several notices folded into one line, which opens them. It counts the journeys that must no longer be driven. */
export function NoticesLine({ notices }: { notices: JourneyNotice[] }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const title = translate('notices.count', { count: notices.length });
  const details = COUNTED_TYPES.flatMap((countedType) => {
    const journeyCount = notices.filter(({ type }) => type === countedType).length;
    return journeyCount === 0 ? [] : translate(`notices.typeCounts.${countedType}`, { journeyCount });
  });

  return (
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={() => navigation.navigate('Changes')}
      style={[styles.line, { backgroundColor: colors.warningBackground }]}
    >
      <Icon name="alert-circle" color="warning" />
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
