import { screen } from '@testing-library/react-native';

import { createProfileQuery } from '@/api-client/queries/account';

import { getRuntime, openTab, pressButton } from '../../support/app';
import { readDocument, waitUntil } from '../../support/backend';

export async function readProfileToken(user) {
  return (await readDocument(`profiles/${user.id}`)).push_token;
}

/** Waits until the phone has received a profile whose token is `expectedToken`. */
export function waitForProfileToken(phone, expectedToken) {
  const { listeners, userId } = getRuntime(phone);
  return waitUntil(() => listeners.getData(createProfileQuery(userId)).push_token === expectedToken);
}

export function returnToForeground({ lifecycle }) {
  lifecycle.setIsInForeground(false);
  lifecycle.setIsInForeground(true);
}

export async function signOut() {
  await openTab('Settings');
  await pressButton('Sign out');
  await screen.findByLabelText('E-mail address');
}
