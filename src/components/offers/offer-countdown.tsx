import { SECOND_MS, type Offer } from '@landau/domain';
import { useWindowDimensions, View } from 'react-native';
import { CountdownCircleTimer, type ColorHex } from 'react-native-countdown-circle-timer';

import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useTheme } from '@/context/theme-context';
import { useTimeLeft } from '@/hooks/offers/use-time-left';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatCountdown } from '@/utils/text/duration';

import { Text } from '../common/text';

const RING_SIZE = 84;
/** A longer label, such as `1 h 59 min`, fits the ring only in smaller type. */
const MAX_LARGE_LABEL_LENGTH = 6;
/** Above this text scale, the label does not fit inside the ring. */
const MAX_RING_FONT_SCALE = 1.2;

export function OfferCountdown({ offer }: { offer: Offer }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasRing = !useIsMotionReduced() && fontScale <= MAX_RING_FONT_SCALE;
  const timeLeft = useTimeLeft(offer);
  const secondsLeft = useClockValue((nowMs) => Math.max(0, Math.ceil((offer.expires_at - nowMs) / SECOND_MS)));
  const duration = formatCountdown(secondsLeft * SECOND_MS);

  return (
    // The label changes once a minute, so a screen reader does not read each second.
    <View accessible role="timer" aria-label={timeLeft.text}>
      {hasRing ? (
        // The library's own animation renders every frame and stops while the phone is locked. It is left paused, and
        // the key redraws it from the server's clock.
        <CountdownCircleTimer
          key={duration}
          duration={Math.max(secondsLeft, (offer.expires_at - offer.created_at) / SECOND_MS)}
          initialRemainingTime={secondsLeft}
          size={RING_SIZE}
          strokeWidth={6}
          rotation="counterclockwise"
          colors={(timeLeft.isUrgent ? colors.error : colors.primaryFill) as ColorHex}
          trailColor={colors.border as ColorHex}
        >
          {() => (
            <>
              <Text variant={duration.length > MAX_LARGE_LABEL_LENGTH ? 'caption' : 'body'} weight="semibold">
                {duration}
              </Text>
              <Text variant="caption" color="secondaryText">
                {translate('offers.left')}
              </Text>
            </>
          )}
        </CountdownCircleTimer>
      ) : (
        <Text variant="heading" color={timeLeft.isUrgent ? 'error' : 'primary'}>
          {translate('offers.timeLeft', { duration })}
        </Text>
      )}
    </View>
  );
}
