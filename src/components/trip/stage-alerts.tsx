import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/context/formatter-context';
import { useRuntime } from '@/context/runtime-context';
import { useStageAlerts, type UnrecordedTrip } from '@/hooks/trip/use-stage-alerts';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useStorageRequest } from '@/hooks/trip/use-storage-request';
import { translate } from '@/locales/translate';
import type { StageChange } from '@/services/trip/stage-state';
import { formatRoute, formatStatus } from '@/utils/text/journey';

import { Banner } from '../common/banner';
import { Button, ButtonRow } from '../common/button';
import { ErrorHint, Hint } from '../common/hint';
import { CallDispatchButton } from '../common/call-dispatch-button';

function ConflictBanner({ change }: { change: StageChange }) {
  const resume = useStorageRequest(useRuntime().trip.resumeStageQueue);
  const title = translate('common.refusals.version_conflict');
  useAnnouncement(title);

  return (
    <Banner tone="warning" title={title} body={translate('trip.conflict.help', { route: formatRoute(change.route) })}>
      <ErrorHint text={resume.errorText} />
      <Button
        label={translate('trip.conflict.resume')}
        size="compact"
        isPending={resume.isPending}
        onPress={resume.mutate}
      />
    </Banner>
  );
}

function UnrecordedBanner({ journeyId, route, changes }: UnrecordedTrip) {
  const { formatTimePhrase } = useFormatter();
  const dismiss = useStorageRequest(useRuntime().trip.dismissUnrecordedChanges);
  const title = translate('trip.unrecorded.title');
  const routeText = formatRoute(route);
  useAnnouncement(title);

  return (
    <Banner tone="warning" title={title} body={translate('trip.unrecorded.help', { route: routeText })}>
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

/** Covers every journey, because a conflict on one blocks the stages of those after it. */
export function StageAlerts({ isListHeader = false }: { isListHeader?: boolean }) {
  const { conflictingChange, unrecordedTrips, alertCount } = useStageAlerts();
  if (alertCount === 0) return null;

  return (
    <View style={[styles.alerts, isListHeader && styles.listHeader]}>
      {conflictingChange && <ConflictBanner change={conflictingChange} />}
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
