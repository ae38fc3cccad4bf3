import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useStageAlertDismissal, useStageAlerts, type UnrecordedTrip } from '@/hooks/trip/use-stage-alerts';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';
import { formatRoute, formatStatus } from '@/utils/text/journey';

import { Banner } from '../common/banner';
import { Button, ButtonRow } from '../common/button';
import { CallDispatchButton } from '../common/call-dispatch-button';
import { ErrorHint, Hint } from '../common/hint';

function UnrecordedBanner({ journeyId, route, changes, isAssigned }: UnrecordedTrip) {
  const { formatTimePhrase } = useFormatter();
  const dismiss = useStageAlertDismissal();
  const title = translate('trip.unrecorded.title');
  const routeText = formatRoute(route);
  const body = translate(`trip.unrecorded.${isAssigned ? 'assignedHelp' : 'endedHelp'}`, { route: routeText });
  useAnnouncement(title);

  return (
    <Banner tone="warning" title={title} body={body}>
      {changes.map(({ request_id, to_status, occurred_at }) => (
        <Hint
          key={request_id}
          icon="time-outline"
          color="text"
          text={translate('trip.unrecorded.line', {
            status: formatStatus(to_status),
            timePhrase: formatTimePhrase(occurred_at),
          })}
        />
      ))}
      <ErrorHint text={dismiss.errorText} />
      <ButtonRow>
        <CallDispatchButton flexGrow={1} />
        <Button
          label={translate('trip.unrecorded.dismiss')}
          accessibilityLabel={translate('trip.unrecorded.dismissLabel', { route: routeText })}
          variant="outline"
          size="compact"
          flexGrow={1}
          onPress={() => dismiss.mutate(journeyId)}
        />
      </ButtonRow>
    </Banner>
  );
}

/** Covers every journey, because one that has left the driver's lists has no screen of its own. */
export function StageAlerts({ isListHeader = false }: { isListHeader?: boolean }) {
  const { unrecordedTrips, alertCount } = useStageAlerts();
  if (alertCount === 0) return null;

  return (
    <View style={[styles.alerts, isListHeader && styles.listHeader]}>
      {unrecordedTrips.map((unrecordedTrip) => (
        <UnrecordedBanner key={unrecordedTrip.journeyId} {...unrecordedTrip} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  alerts: { gap: SPACING.md },
  listHeader: { marginBottom: SPACING.md },
});
