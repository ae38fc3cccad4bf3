import { EmailSchema, LIMITS } from '@landau/domain';
import * as v from 'valibot';

import { translate } from '@/locales/translate';

import { createTextInputSchema } from './field-schemas';

export const DriverFormSchema = v.object({
  display_name: createTextInputSchema(LIMITS.maxNameLength, 'dispatch.drivers.nameRequired'),
  email: v.pipe(
    v.string(),
    v.check((text) => v.is(EmailSchema, text), translate('dispatch.drivers.emailInvalid')),
  ),
});

export type DriverFormValues = v.InferInput<typeof DriverFormSchema>;
