import type { CallableName, CallableResponse, ParsedRequest, Profile } from '@landau/domain';

import type { Adapters } from '../adapters/adapters';
import type { TransactionContext } from '../database/transactions';

export interface CallContext extends TransactionContext {
  callerId: string;
  callerProfile: Profile;
  adapters: Adapters;
}

/** The body of one transaction. It can run more than once, so its only side effects are that transaction's writes. */
export type Handler<Name extends CallableName> = (
  request: ParsedRequest<Name>,
  context: CallContext,
) => Promise<CallableResponse<Name>>;

/** A handler that needs no signed-in user, and runs its own transactions. */
export type PublicHandler<Name extends CallableName> = (
  request: ParsedRequest<Name>,
  adapters: Adapters,
) => Promise<CallableResponse<Name>>;
