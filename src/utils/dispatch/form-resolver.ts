import type { FieldErrors, FieldValues, ResolverResult } from 'react-hook-form';
import * as v from 'valibot';

/** Parses `values` into the result that a react-hook-form resolver returns. */
export function resolveFormValues<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  values: Values,
): ResolverResult<Values, Output> {
  const result = v.safeParse(schema, values, { abortPipeEarly: true });
  if (result.success) return { values: result.output, errors: {} };

  const entries = result.issues.map((issue) => [v.getDotPath(issue), { type: issue.type, message: issue.message }]);
  const errors: FieldErrors<Values> = Object.fromEntries(entries);
  return { values: {}, errors };
}
