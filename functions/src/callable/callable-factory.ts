import { REQUEST_SCHEMAS, type CallableName, type ParsedRequest, type Profile } from '@landau/domain';
import { onCall } from 'firebase-functions/v2/https';
import * as v from 'valibot';

import type { Adapters } from '../adapters/adapters';
import { collections } from '../database/collections';
import {
  readDocument,
  runIdempotentTransaction,
  runTransaction,
  type TransactionContext,
} from '../database/transactions';
import type { Handler, PublicHandler } from './handler';
import { createFieldRefusal, createRefusal } from './refusal';

function parseRequest<Name extends CallableName>(name: Name, data: unknown): ParsedRequest<Name> {
  const result = v.safeParse(REQUEST_SCHEMAS[name], data ?? {}, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  const innermostField = issue.path?.map(({ key }) => key).findLast((key) => typeof key === 'string');
  throw createFieldRefusal(innermostField ?? 'data', issue.message);
}

async function readAuthorisedProfile(context: TransactionContext, userId: string): Promise<Profile> {
  const profile = await readDocument(context, collections.profiles.doc(userId));
  if (!profile?.authorised) throw createRefusal('not_authorised', `User ${userId} is not authorised`);
  return profile;
}

async function readOwnerProfile(context: TransactionContext, userId: string): Promise<Profile> {
  const profile = await readAuthorisedProfile(context, userId);
  if (profile.role !== 'owner') throw createRefusal('not_owner', `Expected role owner, found ${profile.role}`);
  return profile;
}

/** Returns the wrappers that add authentication, the profile check and request parsing to a handler. */
export function createCallableFactory(adapters: Adapters) {
  function definePublicCallable<Name extends CallableName>(name: Name, handler: PublicHandler<Name>) {
    return onCall(async ({ data }) => handler(parseRequest(name, data), adapters));
  }

  function restrictCallables(
    readCallerProfile: typeof readAuthorisedProfile,
    runCallTransaction: typeof runTransaction,
  ) {
    return <Name extends CallableName>(name: Name, handler: Handler<Name>) =>
      onCall(async ({ auth, data }) => {
        if (!auth) throw createRefusal('unauthenticated', `${name} requires a signed-in user`);

        return runCallTransaction(async (context) => {
          const callerProfile = await readCallerProfile(context, auth.uid);
          return handler(parseRequest(name, data), { ...context, callerId: auth.uid, callerProfile, adapters });
        });
      });
  }

  return {
    definePublicCallable,
    defineUserCallable: restrictCallables(readAuthorisedProfile, runTransaction),
    // Unlike a driver's handlers, most dispatch handlers refuse a repeat.
    defineOwnerCallable: restrictCallables(readOwnerProfile, runIdempotentTransaction),
  };
}
