import { APPEARANCES } from '@landau/domain';

import { usePreferenceUpdate } from '@/hooks/settings/use-preferences';
import { useProfile } from '@/hooks/use-account';
import { translate } from '@/locales/translate';

import { SegmentedControl } from '../common/segmented-control';
import { SettingsSection } from './settings-section';

export function AppearanceSection() {
  const updatePreferences = usePreferenceUpdate();
  const profile = useProfile();
  const title = translate('settings.appearance.title');

  return (
    <SettingsSection title={title}>
      <SegmentedControl
        label={title}
        segmentRole="radio"
        segments={APPEARANCES.map((value) => ({ value, label: translate(`settings.appearance.${value}`) }))}
        selectedValue={profile.appearance}
        onSelect={(appearance) => updatePreferences({ appearance })}
      />
    </SettingsSection>
  );
}
