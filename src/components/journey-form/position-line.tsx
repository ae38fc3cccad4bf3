import type { Coordinates, Endpoint } from '@landau/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { usePositionLink } from '@/hooks/dispatch/use-position-link';
import { useAnnouncement } from '@/hooks/use-announcement';
import { translate } from '@/locales/translate';

import { Hint } from '../common/hint';
import { WrappingRow } from '../common/row';
import { PositionButton } from './position-button';
import { PositionSheet } from './position-sheet';

interface PositionLineProps {
  endpoint: Endpoint;
  coordinates: Coordinates | null;
  /** The position that an edit of the address has cleared. */
  clearedCoordinates: Coordinates | null;
  onChange(coordinates: Coordinates | null): void;
}

export function PositionLine({ endpoint, coordinates, clearedCoordinates, onChange }: PositionLineProps) {
  const openPosition = usePositionLink();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clearedText = clearedCoordinates && translate('journeyForm.position.cleared');
  useAnnouncement(clearedText);

  const renderButton = (action: 'view' | 'clear' | 'add' | 'restore', onPress: () => void) => (
    <PositionButton
      endpoint={endpoint}
      icon={action === 'add' ? 'location-outline' : undefined}
      label={translate(`journeyForm.position.${action}`)}
      onPress={onPress}
    />
  );

  function submitPosition(newCoordinates: Coordinates): void {
    setIsSheetOpen(false);
    onChange(newCoordinates);
  }

  if (coordinates) {
    return (
      <WrappingRow>
        <Hint icon="location" color="success" text={translate('journeyForm.position.set')} />
        <View style={styles.buttons}>
          {renderButton('view', () => openPosition(coordinates))}
          {renderButton('clear', () => onChange(null))}
        </View>
      </WrappingRow>
    );
  }
  return (
    <>
      {clearedText && (
        <View style={styles.warning}>
          <Hint icon="warning" color="warning" text={clearedText} />
        </View>
      )}
      <View style={styles.buttons}>
        {renderButton('add', () => setIsSheetOpen(true))}
        {clearedCoordinates && renderButton('restore', () => onChange(clearedCoordinates))}
      </View>
      {isSheetOpen && (
        <PositionSheet endpoint={endpoint} onSubmit={submitPosition} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { paddingTop: SPACING.sm },
  // Offsets the padding of a button, so that its content aligns with the hints.
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SPACING.lg },
});
