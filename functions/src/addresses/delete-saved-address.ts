import type { Handler } from '../callable/handler';
import { collections } from '../database/collections';

export const deleteSavedAddress: Handler<'deleteSavedAddress'> = async ({ address_id }, { transaction }) => {
  transaction.delete(collections.savedAddresses.doc(address_id));
};
