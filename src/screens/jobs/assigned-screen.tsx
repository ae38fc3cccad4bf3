import { compareScheduleEntries } from '@landau/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';

import { Banner } from '@/components/common/banner';
import { LiveList } from '@/components/common/live-list';
import { SectionHeading } from '@/components/common/section-heading';
import { AgendaDayHeading, AgendaGapRow } from '@/components/jobs/agenda-rows';
import { AssignedJourneyRow } from '@/components/jobs/assigned-journey-row';
import { DayStrip } from '@/components/jobs/day-strip';
import { NoticeCard } from '@/components/jobs/notice-card';
import { NoticesLine } from '@/components/jobs/notices-line';
import { StageAlerts } from '@/components/trip/stage-alerts';
import { useFormatter } from '@/context/formatter-context';
import type { ToastSubject } from '@/context/toast-context';
import { useAgendaScroll } from '@/hooks/jobs/use-agenda-scroll';
import { useAssignedJourneys, useSchedule } from '@/hooks/jobs/use-assigned-journeys';
import { useChangeNotices } from '@/hooks/jobs/use-change-notices';
import { useDriverSchedule } from '@/hooks/jobs/use-driver-schedule';
import { useJobSort } from '@/hooks/jobs/use-job-sort';
import { translate } from '@/locales/translate';
import type { JobsScreenProps } from '@/navigation/routes';
import { buildAssignedRows, type AssignedRow } from '@/utils/assigned-rows';
import { getJourneySortField } from '@/utils/job-sorting';
import { listStripDays } from '@/utils/strip-days';
import { formatLongShift } from '@/utils/text/schedule';

function listRowSubjects(row: AssignedRow): ToastSubject[] {
  if (row.type === 'notices') return row.notices.map(({ journeyId }) => `notice/${journeyId}` as const);
  return row.type === 'journey' ? [`answer/${row.journey.id}`] : [];
}

export function AssignedScreen({ navigation, route }: JobsScreenProps<'Assigned'>) {
  const rootNavigation = useNavigation();
  const formatter = useFormatter();
  const { calendar, today } = formatter;
  const sortField = getJourneySortField(useJobSort()[0]);
  const assignedJourneys = useAssignedJourneys();
  const { data: notices, error: noticesError } = useChangeNotices();
  const schedule = useSchedule();
  const { journeys, parameters } = useDriverSchedule();
  const [nextJourney] = [...schedule].sort(compareScheduleEntries);
  const openJourney = useCallback(
    (journeyId: string) => rootNavigation.navigate('Journey', { journeyId }),
    [rootNavigation],
  );
  // A journey reads as just accepted only until the driver leaves the list.
  useEffect(() => navigation.addListener('blur', () => navigation.setParams({ journeyId: undefined })), [navigation]);

  const rows = useMemo(() => {
    const noticeRows: AssignedRow[] = notices?.length ? [{ type: 'notices', key: 'notices', notices }] : [];
    return noticeRows.concat(buildAssignedRows({ journeys, parameters, sortField, calendar }));
  }, [notices, journeys, parameters, sortField, calendar]);
  const stripDays = useMemo(
    () =>
      listStripDays(
        rows.flatMap((row) => (row.type === 'journey' && row.date) || []),
        today,
      ),
    [rows, today],
  );
  const { selectedDate, scrollToDate, listProps } = useAgendaScroll(rows, route.params);

  function renderRow({ item: row }: { item: AssignedRow }) {
    switch (row.type) {
      case 'notices':
        return row.notices.length === 1 && row.notices[0] ? (
          <NoticeCard notice={row.notices[0]} />
        ) : (
          <NoticesLine notices={row.notices} />
        );
      case 'active_heading':
        return <SectionHeading title={translate('jobs.assigned.inProgress')} />;
      case 'day':
        return <AgendaDayHeading journeys={row.journeys} />;
      case 'long_shift':
        return <Banner tone="warning" icon="moon" title={formatLongShift(row.shift, formatter)} />;
      case 'gap':
        return <AgendaGapRow gap={row.gap} />;
      case 'journey':
        return (
          <AssignedJourneyRow
            journey={row.journey}
            schedule={schedule}
            parameters={parameters}
            noticeType={notices?.find(({ journeyId }) => journeyId === row.journey.id)?.type}
            isJustAccepted={row.journey.id === route.params?.journeyId}
            isNextToStart={row.journey.id === nextJourney?.id && row.journey.status === 'assigned'}
            hasDayHeading={row.hasDayHeading}
            onPress={openJourney}
          />
        );
    }
  }

  return (
    <>
      {sortField === 'pickup_time' && schedule.length > 0 && (
        <DayStrip days={stripDays} selectedDate={selectedDate} onSelect={scrollToDate} />
      )}
      <LiveList<AssignedRow>
        {...listProps}
        key={sortField}
        items={assignedJourneys.data && rows}
        error={assignedJourneys.error ?? noticesError}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        listSubjects={listRowSubjects}
        ListHeaderComponent={<StageAlerts isListHeader />}
        renderItem={renderRow}
        emptyState={{
          icon: 'calendar-outline',
          title: translate('jobs.empty.assigned'),
          body: translate('jobs.empty.assignedHelp'),
        }}
      />
    </>
  );
}
