import type { Profile } from '@landau/domain';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { DriverSearch } from '@/hooks/dispatch/use-drivers';
import { translate } from '@/locales/translate';

import { Card } from '../common/card';
import { ChoiceRow } from '../common/choice-row';
import { LiveList } from '../common/live-list';
import { TextField } from '../common/text-field';

interface DriverListProps {
  search: DriverSearch;
  aboveFilter?: ReactNode;
  belowFilter?: ReactNode;
  renderDriver(driver: Profile): ReactElement;
}

/** A list of drivers under a name filter. */
export function DriverList({ search, aboveFilter, belowFilter, renderDriver }: DriverListProps) {
  return (
    <LiveList<Profile>
      items={search.matchingDrivers}
      error={search.error}
      keyExtractor={(driver) => driver.id}
      renderItem={({ item }) => renderDriver(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {aboveFilter}
          <TextField
            label={translate('dispatch.drivers.filter')}
            value={search.filterText}
            onChangeText={search.setFilterText}
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
          />
          {belowFilter}
        </View>
      }
      emptyState={{
        icon: 'search',
        title: translate('dispatch.drivers.noMatch'),
        body: translate('dispatch.drivers.noMatchHelp'),
      }}
    />
  );
}

export function DriverChoice(props: ComponentProps<typeof ChoiceRow>) {
  return (
    <Card style={styles.choice}>
      <ChoiceRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  choice: { paddingVertical: 0 },
});
