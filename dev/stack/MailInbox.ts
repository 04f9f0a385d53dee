import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { listenOnPort } from './listen';
import { HOST } from './processes';

/** An SMTP server that keeps every message in memory and delivers none. */
export class MailInbox {
  url = '';
  messages: ParsedMail[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      simpleParser(stream).then(message => {
        this.messages.push(message);
        callback();
      }, callback);
    },
  });

  async start(): Promise<void> {
    const port = await listenOnPort(this.smtpServer.server);
    this.url = `smtp://${HOST}:${port}`;
  }

  stop(): void {
    this.smtpServer.close();
  }
}
