import { getStageIndex, STAGES, type JourneyStatus } from '@landau/domain';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SPACING } from '@/constants/layout';
import { FADE_DURATION_MS } from '@/constants/motion';
import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useTheme } from '@/context/theme-context';
import { translate } from '@/locales/translate';
import { formatStatus } from '@/utils/text/journey';

import { Text } from '../common/text';

/** The narrowest window in which five labels fit side by side, at the default text size. */
const MIN_LABELLED_WIDTH = 350;
const FILL_TIMING = { duration: FADE_DURATION_MS, reduceMotion: ReduceMotion.Never };

function SegmentFill({ isReached, isMotionReduced }: { isReached: boolean; isMotionReduced: boolean }) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const progress = withTiming(isReached ? 1 : 0, FILL_TIMING);
    return isMotionReduced ? { opacity: progress } : { transform: [{ scaleX: progress }] };
  });
  return (
    <Animated.View testID="stage-fill" style={[styles.fill, { backgroundColor: colors.primaryFill }, animatedStyle]} />
  );
}

export function StageStepper({ status }: { status: JourneyStatus }) {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const { width, fontScale } = useWindowDimensions();
  const hasLabels = width / fontScale >= MIN_LABELLED_WIDTH;
  const stageIndex = getStageIndex(status);
  const progressText = translate('trip.stage.progress', {
    stageNumber: stageIndex + 1,
    stageCount: STAGES.length,
    status: formatStatus(status),
  });

  return (
    <View accessible role="progressbar" aria-label={progressText} style={styles.stepper}>
      <View style={styles.segments}>
        {STAGES.map((stage, index) => (
          <View key={stage} style={styles.segment}>
            <View style={[styles.track, { backgroundColor: colors.border }]}>
              {/* Keyed, because Reanimated keeps a property that an animated style stops returning. */}
              <SegmentFill
                key={String(isMotionReduced)}
                isReached={index <= stageIndex}
                isMotionReduced={isMotionReduced}
              />
            </View>
            {hasLabels && (
              <Text
                variant="caption"
                weight={stage === status ? 'semibold' : 'regular'}
                color={stage === status ? 'text' : 'secondaryText'}
              >
                {formatStatus(stage)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!hasLabels && (
        <Text variant="small" weight="semibold">
          {progressText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACING.sm },
  segments: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flexGrow: 1, flexShrink: 1, minWidth: 48, gap: SPACING.sm },
  track: { height: 4, borderRadius: 2, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
