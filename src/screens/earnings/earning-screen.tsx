import { CallDispatchButton } from '@/components/common/call-dispatch-button';
import { Card } from '@/components/common/card';
import { Hint } from '@/components/common/hint';
import { Screen } from '@/components/common/screen';
import { ScrollContent } from '@/components/common/screen-frame';
import { Text } from '@/components/common/text';
import { BreakdownCard } from '@/components/earnings/breakdown-card';
import { getPaymentStatusHint } from '@/components/earnings/payment-status';
import { RouteCard } from '@/components/jobs/route-card';
import { useFormatter } from '@/context/formatter-context';
import { useLiveEarning } from '@/hooks/earnings/use-earnings';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';

export function EarningScreen({ route }: RootScreenProps<'Earning'>) {
  const earning = useLiveEarning(route.params.earning);
  const { formatMoney, formatTimePhrase } = useFormatter();

  return (
    <Screen title={translate('earnings.detailTitle')}>
      <ScrollContent>
        <Text variant="display">{formatMoney(earning.amount_minor, earning.currency)}</Text>
        <Card accessible>
          <Hint {...getPaymentStatusHint(earning.payment_status)} />
          <Text variant="small" color="secondaryText">
            {translate(`earnings.statusHelp.${earning.payment_status}`, {
              timePhrase: formatTimePhrase(earning.updated_at),
            })}
          </Text>
        </Card>
        <BreakdownCard earning={earning} />
        <RouteCard summary={earning.journey_summary} />
        <CallDispatchButton variant="subtle" />
      </ScrollContent>
    </Screen>
  );
}
