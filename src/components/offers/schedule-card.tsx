import { useFormatter } from '@/context/formatter-context';
import type { OfferDecision } from '@/hooks/offers/use-offer-decision';

import { Card } from '../common/card';
import { Hint } from '../common/hint';
import { Timeline } from '../schedule/timeline';
import { getVerdictHint } from '../schedule/verdict-hint';

/** The verdict on an offer, over its neighbours and every journey that it conflicts with. */
export function ScheduleCard({ decision: { entry, advice, schedule } }: { decision: OfferDecision }) {
  const neighbours = [advice.gapBefore?.earlier, advice.gapAfter?.later].filter((journey) => journey !== undefined);
  const journeys = [...new Set([...neighbours, ...advice.conflicts])];
  const shiftEntries = advice.shift.entries;

  return (
    <Card>
      <Hint {...getVerdictHint(entry, advice, schedule, useFormatter())} />
      {(journeys.length > 0 || shiftEntries.length > 1) && (
        <Timeline offer={entry} journeys={journeys} shiftEntries={shiftEntries} parameters={schedule.parameters} />
      )}
    </Card>
  );
}
