import { execFileSync } from 'node:child_process';

import { REQUEST_SCHEMAS } from '@landau/domain';
import { buildSync } from 'esbuild';

import { DEV_HOST, DEV_PORTS, PUSH_URL } from '../../dev/config';
import { getBuildOptions } from '../../functions/build-options';
import { createTestDriver, readMails } from '../support/backend';

const { metafile, outputFiles } = buildSync({
  ...getBuildOptions('functions/src/index.ts', 'index.js'),
  metafile: true,
  write: false,
});

/** Runs `statement` in a new process after the production bundle, and returns its output. */
function runWithBundle(statement, environment) {
  return execFileSync(process.execPath, {
    input: `${outputFiles[0].text}\n${statement}`,
    env: { ...process.env, ...environment },
    stdio: 'pipe',
  });
}

// The Firebase CLI loads the bundle like this at deployment, when parameters have no values.
const endpointEntries = runWithBundle(
  'console.log(JSON.stringify(Object.entries(module.exports).map(([name, handler]) => [name, handler.__endpoint])))',
  { FUNCTIONS_CONTROL_API: 'true' },
);
const endpoints = Object.fromEntries(JSON.parse(endpointEntries));

test('the bundle contains nothing from dev/', () => {
  expect(Object.keys(metafile.inputs).filter((inputPath) => inputPath.startsWith('dev/'))).toEqual([]);
});

test('every request schema has a callable', () => {
  const callableNames = Object.keys(endpoints).filter((name) => endpoints[name].callableTrigger);

  expect(callableNames.sort()).toEqual(Object.keys(REQUEST_SCHEMAS).sort());
});

test('every function takes its region from configuration', () => {
  for (const { region } of Object.values(endpoints)) expect(String(region)).toContain('params.FUNCTIONS_REGION');
});

test('every function has at most 10 instances', () => {
  expect(Object.keys(endpoints).filter((name) => endpoints[name].maxInstances !== 10)).toEqual([]);
});

test('only acceptOffer keeps instances running, as many as configured', () => {
  const minInstances = Object.entries(endpoints).map(([name, endpoint]) => [name, endpoint.minInstances]);

  expect(minInstances.filter(([, instanceCount]) => instanceCount)).toEqual([
    ['acceptOffer', expect.stringContaining('params.ACCEPT_OFFER_MIN_INSTANCES')],
  ]);
});

test('the deployed acceptOffer refuses a caller who is not signed in', () => {
  const output = runWithBundle('module.exports.acceptOffer.run({}).catch((error) => console.log(error.message))');

  expect(String(output)).toContain('acceptOffer requires a signed-in user');
});

test('the bundle needs IOS_BUNDLE_ID to load with a PUSH_GATEWAY_URL', () => {
  const loadBundle = (bundleId) => runWithBundle('', { PUSH_GATEWAY_URL: PUSH_URL, IOS_BUNDLE_ID: bundleId });

  expect(() => loadBundle('')).toThrow('Error: IOS_BUNDLE_ID is empty');
  expect(() => loadBundle('com.example.app')).not.toThrow();
});

test.each([
  ['requestCode', 'SMTP_URL'],
  ['verifyCode', 'LOGIN_CODE_KEY'],
  ['deliverPushes', 'PUSH_GATEWAY_TOKEN'],
  ['receiveOperatorEvent', 'OPERATOR_WEBHOOK_SECRET'],
])('%s can read the secret %s', (name, key) => {
  expect(endpoints[name].secretEnvironmentVariables).toContainEqual({ key });
});

test('pushes and passenger events are retried, and positions are not', () => {
  expect(Object.keys(endpoints).filter((name) => endpoints[name].eventTrigger?.retry)).toEqual([
    'deliverPushes',
    'deliverPassengerEvent',
  ]);
});

test('the bundle mails a code through the server in SMTP_URL', async () => {
  const { email } = await createTestDriver();

  runWithBundle(`module.exports.requestCode.run(${JSON.stringify({ data: { email } })})`, {
    SMTP_URL: `smtp://${DEV_HOST}:${DEV_PORTS.smtp}`,
    MAIL_FROM: 'sign-in@example.com',
    LOGIN_CODE_KEY: 'a key for this test',
  });

  expect(await readMails(email)).toMatchObject([{ code: expect.stringMatching(/^\d{6}$/) }]);
});
