import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { Icon, type IconName } from '@/components/common/icon';
import { useAttentionCount } from '@/hooks/dispatch/use-dispatch-entries';
import { useJobBadges } from '@/hooks/jobs/use-job-badges';
import { useConflictAlert } from '@/hooks/trip/use-conflict-alert';
import { useProfile } from '@/hooks/use-account';
import { translate, type TranslationKey } from '@/locales/translate';
import { DispatchScreen } from '@/screens/dispatch/dispatch-screen';
import { EarningsScreen } from '@/screens/earnings/earnings-screen';
import { SettingsScreen } from '@/screens/settings/settings-screen';

import { JobsTabs } from './jobs-tabs';
import { MainTabBar } from './main-tab-bar';
import { MessageAlerts } from '@/components/trip/message-alerts';
import type { MainTabParams } from './routes';
import { useAnswerAlerts } from '@/hooks/alerts/use-answer-alerts';
import { useNoticeAlerts, useOfferAlerts } from '@/hooks/alerts/use-arrival-alerts';
import { useNotificationPresses } from '@/hooks/alerts/use-notification-presses';

const Tabs = createBottomTabNavigator<MainTabParams>();

function getTabOptions(titleKey: TranslationKey, selectedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title: translate(titleKey),
    tabBarIcon: ({ focused, size }) => (
      <Icon name={focused ? selectedIcon : icon} size={size} color={focused ? 'primary' : 'secondaryText'} />
    ),
  };
}

/** `attentionCount` is the badge of Dispatch, and is absent for a driver, who has no such tab. */
function TabNavigator({ attentionCount }: { attentionCount?: number }) {
  const { offerCount, noticeCount, offerLabel, noticeLabel } = useJobBadges();
  useOfferAlerts();
  useNoticeAlerts();
  useAnswerAlerts();
  useConflictAlert();
  useNotificationPresses();

  return (
    <>
      <MessageAlerts />
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
        <Tabs.Screen
          name="Jobs"
          component={JobsTabs}
          options={{
            ...getTabOptions('common.tabs.jobs', 'car-sport', 'car-sport-outline'),
            tabBarBadge: offerCount + noticeCount || undefined,
            tabBarAccessibilityLabel: [translate('common.tabs.jobs'), offerLabel, noticeLabel]
              .filter(Boolean)
              .join(', '),
          }}
        />
        <Tabs.Screen
          name="Earnings"
          component={EarningsScreen}
          options={getTabOptions('common.tabs.earnings', 'wallet', 'wallet-outline')}
        />
        {attentionCount !== undefined && (
          <Tabs.Screen
            name="Dispatch"
            component={DispatchScreen}
            options={{
              ...getTabOptions('common.tabs.dispatch', 'clipboard', 'clipboard-outline'),
              tabBarBadge: attentionCount || undefined,
              tabBarAccessibilityLabel:
                attentionCount > 0 ? translate('dispatch.list.tabLabel', { count: attentionCount }) : undefined,
            }}
          />
        )}
        <Tabs.Screen
          name="Settings"
          component={SettingsScreen}
          options={getTabOptions('common.tabs.settings', 'settings', 'settings-outline')}
        />
      </Tabs.Navigator>
    </>
  );
}

/** A component of its own, since the rules deny a driver the queries behind the count. */
function OwnerTabNavigator() {
  return <TabNavigator attentionCount={useAttentionCount()} />;
}

/** The first route of the signed-in stack. It stays mounted under every other screen, so it hosts the app-wide alerts. */
export function MainTabs() {
  return useProfile().role === 'owner' ? <OwnerTabNavigator /> : <TabNavigator />;
}
