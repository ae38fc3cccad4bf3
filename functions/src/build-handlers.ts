import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import type { Adapters } from './adapters/adapters';
import { deleteSavedAddress } from './addresses/delete-saved-address';
import { createCallableFactory } from './callable/callable-factory';
import { getRelayNumber } from './contact/get-relay-number';
import { sendPassengerMessage } from './contact/send-passenger-message';
import { assignJourney } from './dispatch/assign-journey';
import { cancelJourney } from './dispatch/cancel-journey';
import { createJourney } from './dispatch/create-journey';
import { deleteJourney } from './dispatch/delete-journey';
import { offerJourney } from './dispatch/offer-journey';
import { reassignJourney } from './dispatch/reassign-journey';
import { updateJourney } from './dispatch/update-journey';
import { deliverPushes } from './notifications/deliver-pushes';
import { sendDispatchAlerts } from './notifications/send-dispatch-alerts';
import { sendReminders } from './notifications/send-reminders';
import { acceptOffer } from './offers/accept-offer';
import { declineOffer } from './offers/decline-offer';
import { expireOffers } from './offers/expire-offers';
import { withdrawOffer } from './offers/withdraw-offer';
import { deliverLivePosition } from './operator/deliver-live-position';
import { deliverPassengerEvent } from './operator/deliver-passenger-event';
import { receiveOperatorEvent } from './operator/receive-operator-event';
import { createDriver } from './profiles/create-driver';
import { setPushToken } from './profiles/set-push-token';
import { updateDriver } from './profiles/update-driver';
import { requestCode } from './sign-in/request-code';
import { resetSignInLimits } from './sign-in/reset-sign-in-limits';
import { verifyCode } from './sign-in/verify-code';
import { changeStage } from './trips/change-stage';
import { ingestPoints } from './trips/ingest-points';
import { requestReassignment } from './trips/request-reassignment';
import { withdrawReassignmentRequest } from './trips/withdraw-reassignment-request';

const EVERY_MINUTE = '* * * * *';

/** Returns every Cloud Function, keyed by its deployed name. */
export function buildHandlers(adapters: Adapters) {
  const { definePublicCallable, defineUserCallable, defineOwnerCallable } = createCallableFactory(adapters);

  return {
    requestCode: definePublicCallable('requestCode', requestCode),
    verifyCode: definePublicCallable('verifyCode', verifyCode),

    getServerTime: defineUserCallable('getServerTime', async (_request, { nowMs }) => ({ server_time: nowMs })),
    setPushToken: defineUserCallable('setPushToken', setPushToken),
    acceptOffer: defineUserCallable('acceptOffer', acceptOffer),
    declineOffer: defineUserCallable('declineOffer', declineOffer),
    requestReassignment: defineUserCallable('requestReassignment', requestReassignment),
    withdrawReassignmentRequest: defineUserCallable('withdrawReassignmentRequest', withdrawReassignmentRequest),
    changeStage: defineUserCallable('changeStage', changeStage),
    ingestPoints: defineUserCallable('ingestPoints', ingestPoints),
    getRelayNumber: defineUserCallable('getRelayNumber', getRelayNumber),
    sendPassengerMessage: defineUserCallable('sendPassengerMessage', sendPassengerMessage),

    createJourney: defineOwnerCallable('createJourney', createJourney),
    updateJourney: defineOwnerCallable('updateJourney', updateJourney),
    offerJourney: defineOwnerCallable('offerJourney', offerJourney),
    withdrawOffer: defineOwnerCallable('withdrawOffer', withdrawOffer),
    assignJourney: defineOwnerCallable('assignJourney', assignJourney),
    reassignJourney: defineOwnerCallable('reassignJourney', reassignJourney),
    cancelJourney: defineOwnerCallable('cancelJourney', cancelJourney),
    deleteJourney: defineOwnerCallable('deleteJourney', deleteJourney),
    deleteSavedAddress: defineOwnerCallable('deleteSavedAddress', deleteSavedAddress),
    createDriver: defineOwnerCallable('createDriver', createDriver),
    updateDriver: defineOwnerCallable('updateDriver', updateDriver),
    resetSignInLimits: defineOwnerCallable('resetSignInLimits', resetSignInLimits),

    receiveOperatorEvent: onRequest(async (request, response) => {
      const { status, body } = await receiveOperatorEvent(request, adapters);
      response.status(status).json(body);
    }),

    deliverPushes: onDocumentCreated({ document: 'pushOutbox/{id}', retry: true }, ({ data }) =>
      deliverPushes(data, adapters),
    ),
    deliverPassengerEvent: onDocumentCreated({ document: 'passengerOutbox/{id}', retry: true }, ({ data }) =>
      deliverPassengerEvent(data, adapters),
    ),
    deliverLivePosition: onDocumentWritten('livePositions/{id}', ({ data }) =>
      deliverLivePosition(data?.after, adapters),
    ),

    expireOffers: onSchedule(EVERY_MINUTE, () => expireOffers()),
    sendReminders: onSchedule(EVERY_MINUTE, () => sendReminders()),
    sendDispatchAlerts: onSchedule(EVERY_MINUTE, () => sendDispatchAlerts()),
  };
}
