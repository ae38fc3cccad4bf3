import { isActionAllowed } from '@landau/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { ConnectionError, isRefusal } from '@/api-client/errors';
import { useJourneyForm } from '@/hooks/dispatch/use-journey-form';
import { translate } from '@/locales/translate';
import { getActionFailureText } from '@/utils/text/dispatch';
import { JOURNEY_FORM_FIELDS, type JourneyFormField, type JourneyWithContact } from '@/utils/dispatch/journey-form';

import { ScrollContent } from '../common/screen-frame';
import { DiscardGuard } from './discard-guard';
import { JourneyField } from './journey-field';
import { ScheduleConflictSheet } from './schedule-conflict-sheet';
import { SubmitFooter } from './submit-footer';
import { VersionConflictSheet } from './version-conflict-sheet';

function getSaveErrorText(error: unknown): string | null {
  if (error === null || isRefusal(error, 'schedule_conflict')) return null;
  return error instanceof ConnectionError ? translate('dispatch.form.noResponse') : getActionFailureText(error);
}

interface JourneyFormProps {
  journeyId: string;
  /** The journey as it was when the form opened. Absent for a new journey. */
  original?: JourneyWithContact | null;
  /** The journey as it is now, or null once it is deleted. */
  current?: JourneyWithContact | null;
  onSaved(): void;
}

export function JourneyForm({ journeyId, original = null, current, onSaved }: JourneyFormProps) {
  const { form, submission, isSaved, currency } = useJourneyForm(journeyId, original);
  const { errors, isDirty, submitCount } = form.formState;
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldOffsetsRef = useRef(new Map<JourneyFormField, number>());
  const invalidFields = JOURNEY_FORM_FIELDS.filter((name) => errors[name]);
  const getLabel = (name: JourneyFormField) => translate(`dispatch.form.labels.${name}`, { currency });
  const [firstInvalidField] = invalidFields;
  const isSaving = submission.isPending || isSaved;
  const isClosed = current === null || (current !== undefined && !isActionAllowed('update', current.status));

  const scrollToFirstError = useEffectEvent(() => {
    if (!firstInvalidField) return;
    scrollViewRef.current?.scrollTo({ y: fieldOffsetsRef.current.get(firstInvalidField), animated: false });
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  return (
    <>
      <ScrollContent ref={scrollViewRef}>
        {JOURNEY_FORM_FIELDS.map((name) => (
          <View key={name} onLayout={({ nativeEvent }) => fieldOffsetsRef.current.set(name, nativeEvent.layout.y)}>
            <JourneyField
              name={name}
              label={getLabel(name)}
              control={form.control}
              original={original}
              isEditable={!isSaving}
            />
          </View>
        ))}
      </ScrollContent>
      <SubmitFooter
        label={translate(original ? 'dispatch.form.save' : 'dispatch.form.create')}
        errorText={
          firstInvalidField
            ? translate('dispatch.form.invalidFields', {
                count: invalidFields.length,
                label: getLabel(firstInvalidField),
              })
            : getSaveErrorText(submission.error)
        }
        disabledReason={isClosed ? translate('dispatch.form.closed') : null}
        isPending={isSaving}
        onPress={submission.mutate}
      />

      <ScheduleConflictSheet
        error={submission.error}
        confirmLabel={translate('dispatch.conflict.saveAnyway')}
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
      <DiscardGuard isDirty={isDirty} isSaved={isSaved} onSaved={onSaved} />
    </>
  );
}
