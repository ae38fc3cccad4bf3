import {
  createIntegerSchema,
  createRequiredTextSchema,
  DEFAULT_DRIVE_MINUTES_PER_10_KM,
  EmailSchema,
  LIMITS,
} from '@landau/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getCountries } from 'libphonenumber-js';
import * as v from 'valibot';

import { normalizePhoneNumber } from '../functions/src/journeys/phone-number';
import { runCommand } from './command-line';
import { createOperator } from './operator-setup';

const USAGE = `Writes the operator's settings and makes one person an owner. Run it again to change the settings,
add an owner or reset an owner's sign-in limits.
It uses Application Default Credentials (gcloud auth application-default login).

npm run operator:create -- --project my-firebase-project --name "Example Chauffeurs" \\
  --time-zone Europe/London --currency GBP --country GB --dispatch-phone "020 7946 0000" \\
  --vehicle-classes "Executive, Luxury, MPV" --owner-email owner@example.com --owner-name "Alex Morgan"

--drive-minutes-per-10-km is the typical drive between two points 10 km apart.
Without it the stored value stays, which is at first ${DEFAULT_DRIVE_MINUTES_PER_10_KM}.`;

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    return false;
  }
  // Intl also accepts abbreviations, and reads `BST` as Bangladesh.
  return /^(UTC|[A-Z]\w+(\/[A-Z][\w+-]+)+)$/.test(timeZone);
}

function splitList(text: string): string[] {
  return [...new Set(text.split(',').map((item) => item.trim()))].filter((item) => item !== '');
}

function createCodeSchema(codes: string[], message: string) {
  return v.pipe(v.string(), v.trim(), v.toUpperCase(), v.picklist(codes, message));
}

const NameSchema = createRequiredTextSchema(LIMITS.maxNameLength);

runCommand({
  usage: USAGE,
  flags: {
    project: NameSchema,
    name: NameSchema,
    'time-zone': v.pipe(v.string(), v.trim(), v.check(isTimeZone, 'Expected an IANA time zone, such as Europe/London')),
    currency: createCodeSchema(Intl.supportedValuesOf('currency'), 'Expected an ISO 4217 code, such as GBP'),
    country: createCodeSchema(getCountries(), 'Expected an ISO 3166 code, such as GB'),
    'dispatch-phone': v.string(),
    'vehicle-classes': v.pipe(
      v.string(),
      v.transform(splitList),
      v.array(NameSchema),
      v.nonEmpty('Expected at least one class'),
    ),
    'drive-minutes-per-10-km': v.optional(v.pipe(v.string(), v.transform(Number), createIntegerSchema(5, 240))),
    'owner-email': EmailSchema,
    'owner-name': NameSchema,
  },
  async run(flags) {
    const { project, name, currency, country, 'drive-minutes-per-10-km': driveMinutes } = flags;
    const dispatchPhone = normalizePhoneNumber(flags['dispatch-phone'], country);
    if (dispatchPhone === null) {
      throw new Error(`--dispatch-phone: Expected an international number, or a national number of ${country}`);
    }

    const app = initializeApp({ projectId: project });
    await createOperator(app, {
      settings: {
        name,
        time_zone: flags['time-zone'],
        currency,
        country,
        dispatch_phone: dispatchPhone,
        vehicle_classes: flags['vehicle-classes'],
        ...(driveMinutes !== undefined && { drive_minutes_per_10_km: driveMinutes }),
      },
      owner: { email: flags['owner-email'], display_name: flags['owner-name'] },
    });
    await deleteApp(app);
    return `Saved the settings of ${name}. ${flags['owner-email']} can sign in as an owner.`;
  },
});
