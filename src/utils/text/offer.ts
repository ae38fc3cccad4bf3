import type { Offer } from '@landau/domain';

import { translate } from '@/locales/translate';

import type { Formatter } from './formatter';
import { formatTimeAndPickup } from './journey';
import { describeChanges, formatChange } from './notice';

/** The toast of an offer that has just arrived. A replacement lists what changed. */
export function describeNewOffer({ journey_summary: summary, changes }: Offer, formatter: Formatter) {
  const fare = formatter.formatMoney(summary.fare_minor, summary.currency);
  const changeTexts = describeChanges(changes, summary.currency, formatter).map((change) =>
    formatChange(change.field === 'notes' ? { ...change, values: null } : change),
  );
  return {
    title: translate(changes.length > 0 ? 'offers.replacementArrived' : 'offers.arrived', { fare }),
    body: [formatTimeAndPickup(summary, formatter), ...changeTexts].join('\n'),
  };
}
