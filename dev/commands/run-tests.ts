import { startBackend } from '../backend/start-backend';
import { runCommand } from './run-command';
import { runJest } from './run-jest';

// The Firestore emulator slows down as documents accumulate, and keeps serving the listeners of a closed browser page.
// Each group of Jest projects therefore gets new emulators.
const PROJECT_GROUPS = [['unit', 'rules', 'functions'], ['ios'], ['android'], ['preview']];

async function runJestOnNewBackend(jestArguments: string[]): Promise<number> {
  console.log(`Starting the emulators for: jest ${jestArguments.join(' ')}`);
  const backend = await startBackend();
  try {
    return await runJest(jestArguments);
  } finally {
    await backend.stop();
  }
}

runCommand(async () => {
  const userArguments = process.argv.slice(2);
  const argumentLists =
    userArguments.length > 0 ? [userArguments] : PROJECT_GROUPS.map((projects) => ['--selectProjects', ...projects]);

  for (const jestArguments of argumentLists) {
    const exitCode = await runJestOnNewBackend(jestArguments);
    if (exitCode !== 0) process.exitCode = exitCode;
  }
});
