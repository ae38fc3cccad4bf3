import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';

import { DEV_HOST, DEV_PORTS } from '../config';
import type { RunningService } from './running-service';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The only run of six digits in `text`, or null if there is not exactly one. */
  code: string | null;
}

function findCode(text: string): string | null {
  const digitRuns = text.match(/(?<!\d)\d{6}(?!\d)/g);
  return digitRuns?.length === 1 ? digitRuns[0] : null;
}

/** Starts an SMTP server that accepts any credentials, delivers nothing and calls `onMail` for each recipient. */
export async function startMailServer(onMail: (mail: Mail) => void): Promise<RunningService> {
  async function receiveMail(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject, text, code: findCode(text) });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    onData: (stream, session, callback) => receiveMail(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(DEV_PORTS.smtp, DEV_HOST), 'listening');
  return { stop: () => new Promise((resolve) => smtpServer.close(resolve)) };
}
