import { getFirestore } from 'firebase-admin/firestore';

import { getLoginCodeId } from '../../../functions/src/sign-in/login-codes';
import { withAdminApp } from '../../backend/admin-app';
import { fillField, pressButton, waitForText } from '../../preview/page-actions';
import { requestSignInCode } from '../../preview/preview-browser';
import { TEST_LOGINS } from '../../seed/logins';
import type { SceneContext } from '../scene-capture';

async function exhaustDailyLimit(email: string): Promise<void> {
  const path = `loginCodes/${getLoginCodeId(email)}`;
  const requested_at = Array(20).fill(new Date());
  await withAdminApp((adminApp) => getFirestore(adminApp).doc(path).update({ requested_at }));
}

export async function captureSignIn({ page, captureScene }: SceneContext): Promise<void> {
  await waitForText(page, 'Send code');
  await captureScene('sign-in');

  await fillField(page, 'E-mail address', 'martin.example.com');
  await pressButton(page, 'Send code');
  await captureScene('sign-in-invalid-email');

  await fillField(page, 'E-mail address', TEST_LOGINS.unauthorised.email);
  await page.context().setOffline(true);
  await pressButton(page, 'Send code');
  await waitForText(page, 'We couldn’t reach the server');
  await captureScene('sign-in-offline');
  await page.context().setOffline(false);

  const code = await requestSignInCode(page, TEST_LOGINS.unauthorised.email);
  await captureScene('sign-in-code');

  await fillField(page, 'Six-digit code', code === '482913' ? '482914' : '482913');
  await waitForText(page, 'That code isn’t right');
  await captureScene('sign-in-wrong-code');

  await exhaustDailyLimit(TEST_LOGINS.unauthorised.email);
  await pressButton(page, 'Back');
  await pressButton(page, 'Send code');
  await waitForText(page, 'Too many codes');
  await captureScene('sign-in-too-many-codes');

  await fillField(page, 'Six-digit code', code);
  await waitForText(page, 'Account not authorised');
  await captureScene('sign-in-not-authorised');
}
