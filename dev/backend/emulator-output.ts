import { stripVTControlCharacters } from 'node:util';

import * as v from 'valibot';

const CLI_ERROR = /^(?:Error:|[⬢⚠!>] .*(?:\b\w*error\b|\bfailed\b|\bkilled\b))/i;

/** The CLI prints a function's structured log entry as JSON after `>`. */
const LogEntrySchema = v.pipe(v.string(), v.parseJson(), v.object({ severity: v.string(), message: v.string() }));

/** Returns the error that a line of the Firebase CLI's output reports, or null for any other line. */
export function getErrorMessage(line: string): string | null {
  const text = stripVTControlCharacters(line).trim();
  const logEntry = v.safeParse(LogEntrySchema, text.replace(/^>/, ''));
  if (logEntry.success) return logEntry.output.severity === 'ERROR' ? `functions: ${logEntry.output.message}` : null;
  return CLI_ERROR.test(text) ? text : null;
}
