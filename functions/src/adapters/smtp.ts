import { SECOND_MS } from '@landau/domain';
import { createTransport } from 'nodemailer';

import type { Mailer } from './adapters';

/** Shorter than the app's request timeout, so that the app receives `mail_unavailable`. */
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

interface SmtpOptions {
  url: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({ url, from, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpOptions): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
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
