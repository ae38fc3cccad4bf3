import { deleteApp } from 'firebase/app';

const registeredApps = [];

afterAll(() => Promise.all(registeredApps.splice(0).map(deleteApp)));

/** Deletes `app`, and so closes its connections, after the last test of the file. */
export function registerAppCleanup(app) {
  registeredApps.push(app);
}
