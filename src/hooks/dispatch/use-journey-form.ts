import type { JourneyFields } from '@landau/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { isRefusal } from '@/api-client/errors';
import { useFormatter } from '@/context/formatter-context';
import { useServices } from '@/context/services-context';
import { translate } from '@/locales/translate';
import { resolveFormValues } from '@/utils/dispatch/form-resolver';
import {
  createJourneyFormSchema,
  getNewFormValues,
  getStoredFormValues,
  JOURNEY_FORM_FIELDS,
  type JourneyFormValues,
  type JourneyWithContact,
} from '@/utils/dispatch/journey-form';

import { useOperator } from '../use-account';
import { useExclusiveMutation } from '../use-exclusive-mutation';
import { useJourneyWriter, type SaveConfirmations } from './use-journey-writer';

export interface SaveResult {
  fields: JourneyFields;
  /** Null when no field had changed. */
  version: number | null;
}

/** The state of the form that edits `original`, or creates a journey when that is null. */
export function useJourneyForm(journeyId: string, original: JourneyWithContact | null) {
  const { clock } = useServices();
  const { calendar, today } = useFormatter();
  const operator = useOperator();
  const writeJourney = useJourneyWriter(journeyId, original);
  const [confirmedVersion, setConfirmedVersion] = useState<number>();
  const [submittedFields, setSubmittedFields] = useState<JourneyFields>();
  const [saveResult, setSaveResult] = useState<SaveResult | null>(null);
  const { currency } = original ?? operator;

  const form = useForm<JourneyFormValues, unknown, JourneyFields>({
    defaultValues: original ? getStoredFormValues(original, calendar) : getNewFormValues(operator, today),
    resolver(values) {
      const context = { calendar, currency, nowMs: clock.getTime(), storedPickupTimeMs: original?.pickup_time };
      return resolveFormValues(createJourneyFormSchema(context, values), values);
    },
  });

  async function saveFields(fields: JourneyFields, newConfirmations?: SaveConfirmations): Promise<void> {
    // A schedule conflict is confirmed for one attempt only, since the times can change before the next.
    const confirmations = { version: confirmedVersion, ...newConfirmations };
    setConfirmedVersion(confirmations.version);
    setSubmittedFields(fields);
    try {
      setSaveResult({ fields, version: await writeJourney(fields, confirmations) });
    } catch (error) {
      if (!isRefusal(error, 'invalid_request')) throw error;
      const { field, phone_error: phoneError } = error.details;
      const formField = JOURNEY_FORM_FIELDS.find((name) => name === field);
      if (!formField) throw error;
      const message = translate(
        phoneError ? `journeyForm.errors.phone.${phoneError}` : 'journeyForm.errors.valueRefused',
      );
      form.setError(formField, { message });
    }
  }

  const submission = useExclusiveMutation((newConfirmations?: SaveConfirmations) =>
    form.handleSubmit((fields) => saveFields(fields, newConfirmations))(),
  );

  return { form, submission, submittedFields, saveResult, currency };
}
