import { SECOND_MS } from '@landau/domain';
import { createTransport } from 'nodemailer';

import type { Mailer } from './adapters';

/** Shorter than the app's request timeout, so that the app receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail({ to, subject, text }) {
      // An address object is not parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
