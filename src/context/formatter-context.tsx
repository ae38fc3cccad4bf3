import { createZonedCalendar } from '@landau/domain';
import { useMemo, type PropsWithChildren } from 'react';

import { useOperator } from '@/hooks/use-account';
import { useClockValue } from '@/hooks/use-clock-value';
import { createFormatter, type Formatter } from '@/utils/text/formatter';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-context';

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');
export { useFormatter };

/** Provides a new formatter at the operator's midnight, which turns "Tomorrow" into "Today" on every screen. */
export function FormatterProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const timeZone = useOperator().time_zone;
  const calendar = useMemo(() => createZonedCalendar(timeZone), [timeZone]);
  const today = useClockValue((nowMs) => calendar.getWallTime(nowMs).date);
  const formatter = useMemo(
    () => createFormatter({ calendar, today, timeZone, regionalSettings: device.getRegionalSettings() }),
    [calendar, today, timeZone, device],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
