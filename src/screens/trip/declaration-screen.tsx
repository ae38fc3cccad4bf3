import { DECLARATION_STATEMENTS, isDeclarationComplete, type Declaration, type Journey } from '@landau/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { ChoiceRow } from '@/components/common/choice-row';
import { DisabledReason, ErrorHint } from '@/components/common/hint';
import { Screen } from '@/components/common/screen';
import { ScreenFooter, ScrollContent } from '@/components/common/screen-frame';
import { Text } from '@/components/common/text';
import { CallDispatchButton } from '@/components/common/call-dispatch-button';
import { MissingJourney } from '@/components/trip/missing-journey';
import { SPACING } from '@/constants/layout';
import { useJourney } from '@/hooks/trip/use-journey';
import { useLocationPermission } from '@/hooks/trip/use-location-permission';
import { useStageChange } from '@/hooks/trip/use-stage-change';
import { useStartRefusalText } from '@/hooks/trip/use-start-refusal-text';
import { translate } from '@/locales/translate';
import type { RootScreenProps } from '@/navigation/routes';
import { formatRoute } from '@/utils/text/journey';

function DeclarationForm({ journey, onStarted }: { journey: Journey; onStarted(): void }) {
  const [declaration, setDeclaration] = useState<Declaration>({ rested: false, unimpaired: false, fit: false });
  const { changeStage, isPending, errorText } = useStageChange(journey, onStarted);
  const incompleteText = isDeclarationComplete(declaration) ? null : translate('trip.declaration.incomplete');
  const disabledReason = useStartRefusalText(journey) ?? incompleteText;

  return (
    <>
      <ScrollContent>
        <Text variant="title">{translate('trip.declaration.heading')}</Text>
        <Text color="secondaryText">{translate('trip.declaration.help', { route: formatRoute(journey) })}</Text>
        <Card style={styles.statements}>
          {DECLARATION_STATEMENTS.map((statement) => (
            <ChoiceRow
              key={statement}
              type="checkbox"
              label={translate(`trip.declaration.statements.${statement}`)}
              isChecked={declaration[statement]}
              onPress={() => setDeclaration((current) => ({ ...current, [statement]: !current[statement] }))}
            />
          ))}
        </Card>
        <Banner
          title={translate('trip.declaration.cannotConfirm')}
          body={translate('trip.declaration.cannotConfirmHelp')}
        >
          <CallDispatchButton variant="subtle" />
        </Banner>
      </ScrollContent>
      <ScreenFooter>
        <ErrorHint text={errorText} />
        <DisabledReason text={disabledReason} />
        <Button
          label={translate('trip.declaration.submit')}
          isDisabled={disabledReason !== null || journey.status !== 'assigned'}
          isPending={isPending}
          onPress={() => changeStage({ toStatus: 'en_route_pickup', declaration })}
        />
      </ScreenFooter>
    </>
  );
}

export function DeclarationScreen({ navigation, route }: RootScreenProps<'Declaration'>) {
  const { journeyId } = route.params;
  const result = useJourney(journeyId);
  const shouldRequestBackground = useLocationPermission()?.background === 'requestable';

  return (
    <Screen title={translate('trip.declaration.title')}>
      {result.journey ? (
        <DeclarationForm
          journey={result.journey}
          onStarted={() => navigation.popTo('Journey', { journeyId, shouldRequestBackground })}
        />
      ) : (
        <MissingJourney journeyId={journeyId} result={result} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  statements: { gap: SPACING.xs, paddingVertical: SPACING.sm },
});
