import { DEV_ADAPTERS } from '../../../dev/functions/adapters';
import { buildHandlers } from '../../../functions/src/build-handlers';
import { firestore } from '../../../functions/src/database/collections';

afterAll(() => firestore.terminate());

/** Builds the functions in this process, on the Firestore emulator, with some of the dev adapters replaced. */
export function buildLocalHandlers(adapterOverrides) {
  const handlers = buildHandlers({ ...DEV_ADAPTERS, ...adapterOverrides });
  return {
    call: (user, name, data) => handlers[name].run({ auth: user && { uid: user.id }, data }),
    runTrigger: (name, data) => handlers[name].run({ data }),
  };
}

export function readSnapshot(path) {
  return firestore.doc(path).get();
}
