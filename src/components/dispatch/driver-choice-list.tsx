import type { Journey, Profile } from '@landau/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/context/formatter-context';
import { useDriverChoices } from '@/hooks/dispatch/use-driver-choices';
import { useClockValue } from '@/hooks/use-clock-value';
import { translate } from '@/locales/translate';
import type { DriverChoiceRow } from '@/utils/dispatch/driver-rows';
import { formatRoute } from '@/utils/text/journey';

import type { ChoiceRowProps } from '../common/choice-row';
import { Hint } from '../common/hint';
import { LiveList } from '../common/live-list';
import { WrappingRow } from '../common/row';
import { SectionHeading } from '../common/section-heading';
import { Text } from '../common/text';
import { ListHeader } from '../common/list-header';
import { getNoMatchState, SearchField } from './search-field';

function CandidateSummary({ journey }: { journey: Journey }) {
  const { formatDateTime, formatEndTime } = useFormatter();
  const hasPickupPassed = useClockValue((nowMs) => journey.pickup_time < nowMs);

  return (
    <View accessible>
      <Text weight="medium">
        {`${formatDateTime(journey.pickup_time)}–${formatEndTime(journey)} · ${journey.vehicle_class}`}
      </Text>
      <Text weight="medium">{formatRoute(journey)}</Text>
      {hasPickupPassed && <Hint icon="alarm" color="error" text={translate('offers.pickupPassed')} />}
    </View>
  );
}

type DriverRowContent = Required<Pick<ChoiceRowProps, 'label' | 'groupLabel' | 'details'>>;

interface DriverChoiceListProps {
  journey: Journey;
  /** Options that precede the drivers while the search is empty. */
  otherChoices?: ReactNode;
  /** Renders a control beside the heading of the free drivers. */
  renderFreeAction?(freeDrivers: Profile[]): ReactNode;
  renderDriver(driver: Profile, content: DriverRowContent): ReactElement;
}

/** The drivers to whom `journey` can go, each with their schedule verdict. */
export function DriverChoiceList({ journey, otherChoices, renderFreeAction, renderDriver }: DriverChoiceListProps) {
  const { rows, error, searchText, setSearchText, getVerdictText, isNameShared } = useDriverChoices(journey);

  function renderRow(row: DriverChoiceRow): ReactElement {
    const { availability } = row;
    const groupLabel = translate(`dispatch.availability.${availability}`);
    if (row.type === 'heading') {
      return (
        <WrappingRow>
          <SectionHeading title={groupLabel} />
          {availability === 'free' && renderFreeAction?.(row.drivers)}
        </WrappingRow>
      );
    }

    const { driver } = row;
    const details: DriverRowContent['details'] = isNameShared(driver) ? [{ text: driver.email }] : [];
    if (availability !== 'unchecked') {
      details.push({ text: getVerdictText(driver.id), color: availability === 'busy' ? 'warning' : 'secondaryText' });
    }
    return renderDriver(driver, { label: driver.display_name, groupLabel, details });
  }

  return (
    <LiveList<DriverChoiceRow>
      items={rows}
      error={error}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <ListHeader>
          <CandidateSummary journey={journey} />
          <SearchField
            label={translate('dispatch.search.drivers.label')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {searchText === '' && otherChoices}
        </ListHeader>
      }
      emptyState={searchText === '' ? undefined : getNoMatchState('drivers')}
    />
  );
}
