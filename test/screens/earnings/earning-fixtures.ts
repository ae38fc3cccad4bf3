import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { buildEarning, buildJourney, launchOnData, NOW_MS, openTab } from '../../support/screens';

export function buildEarningOfAmount(amountMinor, overrides) {
  return buildEarning(buildJourney({ fare_minor: amountMinor }), { completed_at: NOW_MS, ...overrides });
}

/** Returns earnings of £1, £2 and so on, newest first. */
export function buildHistory(earningCount) {
  return Array.from({ length: earningCount }, (_, index) =>
    buildEarningOfAmount((index + 1) * 100, { completed_at: NOW_MS - index * MINUTE_MS }),
  );
}

export async function launchOnEarnings(earnings, data) {
  const phone = await launchOnData({ earnings, ...data });
  await openTab('Earnings');
  return phone;
}

/** Returns the `amount, status` of each rendered row, in tree order. */
export function getEarningRows() {
  const rows = screen.queryAllByLabelText(/, (Pending|Approved|Paid|Disputed)$/);
  return rows.map((row) => row.props.accessibilityLabel.split(', ').slice(-2).join(', '));
}
