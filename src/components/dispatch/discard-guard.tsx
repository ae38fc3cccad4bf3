import { useIsFocused, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { translate } from '@/locales/translate';

import { Button } from '../common/button';
import { Sheet } from '../common/sheet';

interface DiscardGuardProps {
  isDirty: boolean;
  isSaved?: boolean;
  /** Leaves the screen. It is called once `isSaved` has lifted the guard and the screen is on top. */
  onSaved?(): void;
}

/** Asks before a screen with unsaved input closes. */
export function DiscardGuard({ isDirty, isSaved = false, onSaved }: DiscardGuardProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const closeSheet = () => setBlockedAction(null);
  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  const handleSaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved && isFocused) handleSaved();
  }, [isSaved, isFocused]);

  if (!blockedAction) return null;
  return (
    <Sheet
      isOpen
      title={translate('journeyForm.discard.title')}
      description={translate('journeyForm.discard.help')}
      onClose={closeSheet}
    >
      <Button
        label={translate('journeyForm.discard.confirm')}
        variant="destructive"
        onPress={() => navigation.dispatch(blockedAction)}
      />
      <Button label={translate('journeyForm.discard.keep')} variant="outline" onPress={closeSheet} />
    </Sheet>
  );
}
