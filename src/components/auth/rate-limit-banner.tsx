import { useAnnouncement } from '@/hooks/use-announcement';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import { formatCountdown } from '@/utils/text/duration';

import { Banner } from '../common/banner';

export function RateLimitBanner({ resendTimeMs }: { resendTimeMs: number }) {
  const body = useClockValue((nowMs) =>
    nowMs < resendTimeMs
      ? translate('auth.rateLimit.wait', { duration: formatCountdown(resendTimeMs - nowMs) })
      : translate('auth.rateLimit.ended'),
  );
  useAnnouncement(translate('auth.rateLimit.title'));

  return <Banner tone="warning" icon="time" title={translate('auth.rateLimit.title')} body={body} />;
}
