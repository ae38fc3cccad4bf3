import { I18n } from 'i18n-js';

import auth from './en/auth.json';
import common from './en/common.json';
import contact from './en/contact.json';
import dispatch from './en/dispatch.json';
import earnings from './en/earnings.json';
import jobs from './en/jobs.json';
import journeyForm from './en/journey-form.json';
import notices from './en/notices.json';
import offers from './en/offers.json';
import schedule from './en/schedule.json';
import settings from './en/settings.json';
import trip from './en/trip.json';

const en = { auth, common, contact, dispatch, earnings, jobs, journeyForm, notices, offers, schedule, settings, trip };

/** The dotted path of each string. An object with plural forms counts as one string. */
type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

// The default interpolation runs once per placeholder, and so would expand a placeholder inside a user's text.
i18n.interpolate = (_i18n, message, values) => message.replace(/%\{(\w+)\}/g, (_match, name) => String(values[name]));

/** Returns the string for `key`. `values.count` selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
