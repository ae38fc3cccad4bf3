import { startBackend } from '../backend/start-backend';
import { runCommand } from './run-command';
import { runJest } from './run-jest';

// The Firestore emulator keeps serving the listeners of a closed browser page, so the preview is last.
// The index test reads the shapes of the queries that the first group has run.
const PROJECT_GROUPS = [
  ['rules', 'functions', 'app-ios', 'app-android'],
  ['indexes', 'preview'],
];

/** Runs Jest on new emulators: with the given arguments, or else on every project that needs them. */
runCommand(async () => {
  const userArguments = process.argv.slice(2);
  const argumentLists =
    userArguments.length > 0 ? [userArguments] : PROJECT_GROUPS.map((projects) => ['--selectProjects', ...projects]);

  console.log('Starting the emulators...');
  const backend = await startBackend();
  try {
    for (const jestArguments of argumentLists) {
      const exitCode = await runJest(jestArguments);
      if (exitCode !== 0) process.exitCode = exitCode;
    }
  } finally {
    await backend.stop();
  }
});
