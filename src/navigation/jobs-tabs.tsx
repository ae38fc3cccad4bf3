import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { ScreenHeader } from '@/components/common/screen';
import { ScreenFrame } from '@/components/common/screen-frame';
import { SegmentedControl } from '@/components/common/segmented-control';
import { SortButton } from '@/components/jobs/sort-button';
import { useJobBadges } from '@/hooks/jobs/use-job-badges';
import { translate } from '@/locales/translate';
import { AssignedScreen } from '@/screens/jobs/assigned-screen';
import { CompletedScreen } from '@/screens/jobs/completed-screen';
import { OffersScreen } from '@/screens/jobs/offers-screen';
import { getJourneySortField, type JobSortField } from '@/utils/job-sorting';

import type { JobsTabParams } from './routes';

const Tabs = createBottomTabNavigator<JobsTabParams>();
const LIST_NAMES = ['Offers', 'Assigned', 'Completed'] as const;

interface JobsHeaderProps extends BottomTabBarProps {
  sortField: JobSortField;
  onSelectSortField(sortField: JobSortField): void;
}

function JobsHeader({ state, navigation, sortField, onSelectSortField }: JobsHeaderProps) {
  const { offerCount, offerLabel, noticeLabel } = useJobBadges();
  const listName = LIST_NAMES[state.index] ?? 'Offers';
  const badges = {
    Offers: offerLabel ? { text: String(offerCount), accessibilityLabel: offerLabel } : undefined,
    Assigned: noticeLabel ? { text: '!', accessibilityLabel: noticeLabel } : undefined,
    Completed: undefined,
  };

  return (
    <ScreenHeader
      type="tab"
      title={translate('common.tabs.jobs')}
      headerAction={
        <SortButton
          options={listName === 'Offers' ? ['pickup_time', 'expires_at', 'fare_minor'] : ['pickup_time', 'fare_minor']}
          sortField={listName === 'Offers' ? sortField : getJourneySortField(sortField)}
          onSelect={onSelectSortField}
        />
      }
      headerControl={
        <SegmentedControl
          label={translate('jobs.listsLabel')}
          segmentRole="tab"
          segments={LIST_NAMES.map((value) => ({
            value,
            label: translate(`jobs.lists.${value}`),
            badge: badges[value],
          }))}
          selectedValue={listName}
          onSelect={(value) => navigation.navigate(value)}
        />
      }
    />
  );
}

export function JobsTabs() {
  const [sortField, setSortField] = useState<JobSortField>('pickup_time');
  const journeySortField = getJourneySortField(sortField);

  return (
    <ScreenFrame>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <JobsHeader {...props} sortField={sortField} onSelectSortField={setSortField} />}
      >
        <Tabs.Screen name="Offers">{() => <OffersScreen sortField={sortField} />}</Tabs.Screen>
        <Tabs.Screen name="Assigned">{() => <AssignedScreen sortField={journeySortField} />}</Tabs.Screen>
        <Tabs.Screen name="Completed">{() => <CompletedScreen sortField={journeySortField} />}</Tabs.Screen>
      </Tabs.Navigator>
    </ScreenFrame>
  );
}
