import { REMINDER_MINUTES_OPTIONS } from '@landau/domain';

import { useServices } from '@/context/services-context';
import { useCanScheduleExactAlarms } from '@/hooks/settings/use-can-schedule-exact-alarms';
import { usePreferenceUpdate } from '@/hooks/settings/use-preferences';
import { useProfile } from '@/hooks/use-account';
import { translate } from '@/locales/translate';

import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { SegmentedControl } from '../common/segmented-control';
import { SettingsSection } from './settings-section';

export function ReminderSection() {
  const { push } = useServices();
  const updatePreferences = usePreferenceUpdate();
  const profile = useProfile();
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  const title = translate('settings.leadTime.title');

  return (
    <SettingsSection title={title}>
      <SegmentedControl
        label={title}
        segmentRole="radio"
        segments={REMINDER_MINUTES_OPTIONS.map((minutes) => ({
          value: minutes,
          label: translate('common.duration.minutes', { minutes }),
        }))}
        selectedValue={profile.reminder_minutes}
        onSelect={(minutes) => updatePreferences({ reminder_minutes: minutes })}
      />
      {profile.push_token === null && !canScheduleExactAlarms && (
        <Banner
          tone="warning"
          icon="alarm"
          title={translate('settings.leadTime.inexact')}
          body={translate('settings.leadTime.inexactHelp')}
        >
          <Button
            label={translate('settings.leadTime.openSettings')}
            variant="outline"
            size="compact"
            onPress={() => push.openExactAlarmSettings().catch(console.error)}
          />
        </Banner>
      )}
    </SettingsSection>
  );
}
