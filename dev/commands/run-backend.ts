import { startDevBackend } from '../backend/dev-backend';
import { runCommand } from './run-command';

runCommand(async () => {
  await startDevBackend();
});
