import { splitAddress, type SavedAddress } from '@landau/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAddressSuggestions } from '@/hooks/dispatch/use-address-suggestions';
import { translate } from '@/locales/translate';

import { IconButton } from '../common/button';
import { Card } from '../common/card';
import { Hint } from '../common/hint';
import { Icon } from '../common/icon';
import { Row, RowContent } from '../common/row';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { SuggestionRemovalSheet } from './suggestion-removal-sheet';

interface SuggestionRowProps {
  suggestion: SavedAddress;
  onSelect(suggestion: SavedAddress): void;
  onRemove(suggestion: SavedAddress): void;
}

function SuggestionRow({ suggestion, onSelect, onRemove }: SuggestionRowProps) {
  const { address } = suggestion;
  const { shortAddress, remainder } = splitAddress(address);
  const hasPosition = suggestion.lat !== null;

  return (
    <Row>
      <Touchable
        aria-label={translate(`journeyForm.suggestions.${hasPosition ? 'useWithPosition' : 'use'}`, { address })}
        onPress={() => onSelect(suggestion)}
        style={styles.suggestion}
      >
        <Icon name={hasPosition ? 'location' : 'time-outline'} color={hasPosition ? 'primary' : 'secondaryText'} />
        <RowContent>
          <Text numberOfLines={2}>{shortAddress}</Text>
          {remainder !== '' && (
            <Text variant="small" color="secondaryText" numberOfLines={2}>
              {remainder}
            </Text>
          )}
        </RowContent>
      </Touchable>
      <IconButton
        icon="close-outline"
        label={translate('journeyForm.suggestions.remove', { address })}
        onPress={() => onRemove(suggestion)}
      />
    </Row>
  );
}

interface AddressSuggestionsProps {
  searchText: string;
  onSelect(suggestion: SavedAddress): void;
}

export function AddressSuggestions({ searchText, onSelect }: AddressSuggestionsProps) {
  const { suggestions, hasFailed } = useAddressSuggestions(searchText);
  const [suggestionToRemove, setSuggestionToRemove] = useState<SavedAddress | null>(null);

  return (
    <>
      {hasFailed && <Hint icon="cloud-offline-outline" text={translate('journeyForm.suggestions.failed')} />}
      {suggestions.length > 0 && (
        <Card style={styles.list}>
          {suggestions.map((suggestion) => (
            <SuggestionRow
              key={suggestion.id}
              suggestion={suggestion}
              onSelect={onSelect}
              onRemove={setSuggestionToRemove}
            />
          ))}
        </Card>
      )}
      {suggestionToRemove && (
        <SuggestionRemovalSheet suggestion={suggestionToRemove} onClose={() => setSuggestionToRemove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0, paddingVertical: SPACING.xs, paddingRight: SPACING.xs },
  suggestion: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
});
