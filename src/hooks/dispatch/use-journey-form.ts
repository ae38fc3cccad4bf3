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

/** The state of the form that edits `original`, or creates a journey when that is null. */
export function useJourneyForm(journeyId: string, original: JourneyWithContact | null) {
  const { clock } = useServices();
  const { calendar, today } = useFormatter();
  const operator = useOperator();
  const writeJourney = useJourneyWriter(journeyId, original);
  const [confirmedVersion, setConfirmedVersion] = useState<number>();
  const [isSaved, setIsSaved] = useState(false);
  const { currency } = original ?? operator;

  const form = useForm<JourneyFormValues, unknown, JourneyFields>({
    defaultValues: original ? getStoredFormValues(original, calendar) : getNewFormValues(operator, today),
    resolver(values) {
      const context = { calendar, currency, nowMs: clock.getTime(), storedPickupTimeMs: original?.pickup_time };
      return resolveFormValues(createJourneyFormSchema(context), values);
    },
  });

  async function saveFields(fields: JourneyFields, newConfirmations?: SaveConfirmations): Promise<void> {
    // A schedule conflict is confirmed for one attempt only, since the times can change before the next.
    const confirmations = { version: confirmedVersion, ...newConfirmations };
    setConfirmedVersion(confirmations.version);
    try {
      await writeJourney(fields, confirmations);
      setIsSaved(true);
    } catch (error) {
      const field =
        isRefusal(error, 'invalid_request') && JOURNEY_FORM_FIELDS.find((name) => name === error.details.field);
      if (!field) throw error;
      const messageKey = field === 'passenger_phone' ? 'phoneRefused' : 'valueRefused';
      form.setError(field, { message: translate(`dispatch.form.errors.${messageKey}`) });
    }
  }

  const submission = useExclusiveMutation((newConfirmations?: SaveConfirmations) =>
    form.handleSubmit((fields) => saveFields(fields, newConfirmations))(),
  );

  return { form, submission, isSaved, currency };
}
