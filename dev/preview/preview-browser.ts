import { execFileSync } from 'node:child_process';

import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import { DEV_HOST, DEV_OPERATOR, DEV_PORTS, OPERATOR_SYSTEMS_URL } from '../config';

/** The first request waits for Metro to build the bundle. */
export const LOAD_TIMEOUT_MS = 300_000;
/** Allows for the emulator's cold start of a function. */
const ACTION_TIMEOUT_MS = 60_000;

const OFFLINE_FLAGS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // After a connection error, the Firestore SDK requests an image from a Google host.
  `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${DEV_HOST}`,
];

/** Launches the browser named by CHROMIUM_PATH, or else the `chromium` on the PATH. */
export function launchBrowser(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath, args: OFFLINE_FLAGS });
}

/** Opens the preview at phone size, with its own storage. */
export async function openPreview(browser: Browser, contextOptions: BrowserContextOptions = {}): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: DEV_OPERATOR.time_zone,
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.goto(`http://${DEV_HOST}:${DEV_PORTS.metro}`, { timeout: LOAD_TIMEOUT_MS });
  return page;
}

/** Goes from the first screen to the code screen, and resolves to the code that the mail server received. */
export async function requestSignInCode(page: Page, email: string): Promise<string> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').waitFor();

  const response = await fetch(`${OPERATOR_SYSTEMS_URL}/mail?to=${encodeURIComponent(email)}`);
  const mails: { code: string }[] = await response.json();
  const newestMail = mails.at(-1);
  if (!newestMail) throw new Error(`requestSignInCode: no mail was sent to ${email}`);
  return newestMail.code;
}

export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('Six-digit code').fill(await requestSignInCode(page, email));
  await page.getByRole('heading', { name: 'Jobs' }).waitFor();
}
