import { isActionAllowed, isActiveStatus } from '@landau/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { ConnectionError, isRefusal } from '@/api-client/errors';
import { SPACING } from '@/constants/layout';
import { useIsMotionReduced } from '@/context/reduced-motion-context';
import { useJourneyForm, type SaveResult } from '@/hooks/dispatch/use-journey-form';
import { translate, type TranslationKey } from '@/locales/translate';
import {
  applyFormFields,
  JOURNEY_FORM_FIELDS,
  type JourneyFormField,
  type JourneyWithContact,
} from '@/utils/dispatch/journey-form';
import { getActionFailureText } from '@/utils/text/dispatch';

import { ScrollContent } from '../common/screen-frame';
import { SectionHeading } from '../common/section-heading';
import { DiscardGuard } from '../dispatch/discard-guard';
import { ScheduleConflictSheet } from '../dispatch/schedule-conflict-sheet';
import { SubmitFooter } from '../dispatch/submit-footer';
import { JourneyField } from './journey-field';
import { RunningTripBanner } from './running-trip-banner';
import { VersionConflictSheet } from './version-conflict-sheet';

/** Keyed by the first field of each section. */
const SECTION_TITLES: Partial<Record<JourneyFormField, TranslationKey>> = {
  pickup_address: 'journeyForm.sections.route',
  passenger_name: 'journeyForm.sections.passenger',
  vehicle_class: 'journeyForm.sections.terms',
};

function getSaveErrorText(error: unknown): string | null {
  if (error === null || isRefusal(error, 'schedule_conflict')) return null;
  return error instanceof ConnectionError ? translate('journeyForm.noResponse') : getActionFailureText(error);
}

interface JourneyFormProps {
  journeyId: string;
  /** The journey as it was when the form opened. Absent for a new journey. */
  original?: JourneyWithContact | null;
  /** The journey as it is now, or null once it is deleted. */
  current?: JourneyWithContact | null;
  onSaved(result: SaveResult, shouldReassign: boolean): void;
}

export function JourneyForm({ journeyId, original = null, current, onSaved }: JourneyFormProps) {
  const { form, submission, submittedFields, saveResult, currency } = useJourneyForm(journeyId, original);
  const { errors, isDirty, isSubmitting, submitCount } = form.formState;
  const isMotionReduced = useIsMotionReduced();
  const [shouldReassign, setShouldReassign] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef(new Map<JourneyFormField, number>());
  const invalidFields = JOURNEY_FORM_FIELDS.filter((name) => errors[name]);
  const getLabel = (name: JourneyFormField) => translate(`journeyForm.labels.${name}`, { currency });
  const [firstInvalidField] = invalidFields;
  const isSaving = isSubmitting || saveResult !== null;
  const isClosed = current === null || (current !== undefined && !isActionAllowed('update', current.status));
  const canUndoStart = current && isActiveStatus(current.status) && isActionAllowed('reassign', current.status);

  function scrollToField(name: JourneyFormField): void {
    scrollViewRef.current?.scrollTo({ y: fieldOffsetsRef.current.get(name), animated: !isMotionReduced });
  }

  const scrollToFirstError = useEffectEvent(() => {
    if (firstInvalidField) scrollToField(firstInvalidField);
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  function submitForm(options: { shouldReassign: boolean }): void {
    setShouldReassign(options.shouldReassign);
    submission.mutate(undefined);
  }

  return (
    <FormProvider {...form}>
      <ScrollContent ref={scrollViewRef}>
        {JOURNEY_FORM_FIELDS.map((name) => (
          <View
            key={name}
            style={[styles.field, SECTION_TITLES[name] && styles.section, isSaving && styles.locked]}
            onLayout={({ nativeEvent }) => fieldOffsetsRef.current.set(name, nativeEvent.layout.y)}
          >
            {SECTION_TITLES[name] && <SectionHeading title={translate(SECTION_TITLES[name])} />}
            <JourneyField
              name={name}
              label={getLabel(name)}
              control={form.control}
              original={original}
              isEditable={!isSaving}
              scrollIntoView={() => scrollToField(name)}
            />
            {name === 'pickup_time' && canUndoStart && (
              <RunningTripBanner
                hasChanges={isDirty}
                isSaving={isSaving}
                onReassign={() => submitForm({ shouldReassign: true })}
              />
            )}
          </View>
        ))}
      </ScrollContent>
      <SubmitFooter
        label={translate(original ? 'journeyForm.save' : 'journeyForm.create')}
        errorText={
          firstInvalidField
            ? translate('journeyForm.invalidFields', {
                count: invalidFields.length,
                label: getLabel(firstInvalidField),
              })
            : getSaveErrorText(submission.error)
        }
        disabledReason={isClosed ? translate('journeyForm.closed') : null}
        isPending={isSaving}
        onPress={() => submitForm({ shouldReassign: false })}
      />

      <ScheduleConflictSheet
        error={submission.error}
        candidate={
          original && current && submittedFields ? applyFormFields(current, original, submittedFields) : undefined
        }
        confirmLabel={translate('journeyForm.saveAnyway')}
        onConfirm={(conflictIds) => submission.mutate({ conflictIds })}
        onClose={submission.reset}
      />
      {original && current && isRefusal(submission.error, 'version_conflict') && (
        <VersionConflictSheet
          original={original}
          current={current}
          onConfirm={(version) => submission.mutate({ version })}
          onClose={submission.reset}
        />
      )}
      <DiscardGuard
        isDirty={isDirty}
        isSaved={saveResult !== null}
        onSaved={() => saveResult && onSaved(saveResult, shouldReassign && !!canUndoStart)}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  section: { paddingTop: SPACING.md },
  locked: { pointerEvents: 'none' },
});
