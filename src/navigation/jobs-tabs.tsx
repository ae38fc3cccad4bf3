import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { ScreenHeader } from '@/components/common/screen';
import { ScreenFrame } from '@/components/common/screen-frame';
import { SegmentedControl } from '@/components/common/segmented-control';
import { SortButton } from '@/components/jobs/sort-button';
import { UnsentMessagesLine } from '@/components/trip/unsent-messages-line';
import { useJobBadges } from '@/hooks/jobs/use-job-badges';
import { useJobSort } from '@/hooks/jobs/use-job-sort';
import { translate } from '@/locales/translate';
import { AssignedScreen } from '@/screens/jobs/assigned-screen';
import { CompletedScreen } from '@/screens/jobs/completed-screen';
import { OffersScreen } from '@/screens/jobs/offers-screen';
import { getJourneySortField } from '@/utils/job-sorting';

import type { JobsTabParams } from './routes';

const Tabs = createBottomTabNavigator<JobsTabParams>();
const LIST_NAMES = ['Offers', 'Assigned', 'Completed'] as const;

function JobsHeader({ state, navigation }: BottomTabBarProps) {
  const [sortField, setSortField] = useJobSort();
  const { offerCount, offerLabel, noticeCount, noticeLabel } = useJobBadges();
  const listName = LIST_NAMES[state.index] ?? 'Offers';
  const badges = {
    Offers: offerLabel ? { text: String(offerCount), accessibilityLabel: offerLabel } : undefined,
    Assigned: noticeLabel ? { text: String(noticeCount), accessibilityLabel: noticeLabel } : undefined,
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
          onSelect={setSortField}
        />
      }
      headerControl={
        <>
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
          <UnsentMessagesLine />
        </>
      }
    />
  );
}

export function JobsTabs() {
  return (
    <ScreenFrame>
      <Tabs.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <JobsHeader {...props} />}
      >
        <Tabs.Screen name="Offers" component={OffersScreen} />
        <Tabs.Screen name="Assigned" component={AssignedScreen} />
        <Tabs.Screen name="Completed" component={CompletedScreen} />
      </Tabs.Navigator>
    </ScreenFrame>
  );
}
