import { parseArgs } from 'node:util';

import * as v from 'valibot';

interface Command<Entries extends v.ObjectEntries> {
  usage: string;
  /** The schema of each `--flag`. */
  flags: Entries;
  /** Resolves to the line that reports the result. */
  run(flags: v.InferOutput<v.ObjectSchema<Entries, undefined>>): Promise<string>;
}

async function executeCommand<Entries extends v.ObjectEntries>({
  usage,
  flags,
  run,
}: Command<Entries>): Promise<string> {
  if (process.argv.includes('--help')) return usage;

  const options = Object.fromEntries(Object.keys(flags).map((name) => [name, { type: 'string' as const }]));
  const result = v.safeParse(v.object(flags, 'Required'), parseArgs({ options }).values, { abortPipeEarly: true });
  if (result.success) return run(result.output);

  const errorLines = result.issues.map((issue) => `--${issue.path?.[0].key}: ${issue.message}`);
  throw new Error(`${errorLines.join('\n')}\n\n${usage}`);
}

/** Runs `command` on the arguments of the process. A failure prints its message and sets the exit code. */
export function runCommand<Entries extends v.ObjectEntries>(command: Command<Entries>): void {
  executeCommand(command).then(console.log, (error: Error) => {
    console.error(error.cause ? `${error.message}: ${error.cause}` : error.message);
    process.exitCode = 1;
  });
}
