import { UsageError } from '../backend/prerequisites';

/** Runs the body of a command, and exits with code 1 if it fails. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof UsageError ? error.message : error);
    process.exit(1);
  });
}
