import type { CleanupStack } from './command';
import { createTemporaryDirectory } from './files';
import { loopbackHost } from './httpServer';
import { waitUntil } from './waitUntil';

interface Mail {
  to: { address: string }[];
  subject: string;
  text: string;
}

export interface MailCatcher {
  smtpUrl: string;
  /** Waits for a mail to `address` that no earlier call has read, and returns its sign-in code. */
  waitForCode: (address: string) => Promise<string>;
  /** Returns the recipient of every mail so far, once for each mail. */
  listRecipients: () => string[];
}

/** Starts MailDev on loopback, with its web inbox if `inboxPort` is given. */
export async function startMailCatcher(
  cleanup: CleanupStack,
  inboxPort?: number,
): Promise<MailCatcher> {
  const { MailDev } = await import('maildev');
  const mailDev = new MailDev({
    ip: loopbackHost,
    smtp: 0,
    webIp: loopbackHost,
    web: inboxPort,
    disableWeb: inboxPort === undefined,
    mailDirectory: createTemporaryDirectory(cleanup),
    silent: true,
  });
  const { smtp } = await mailDev.start();
  cleanup.defer(() => mailDev.stop());

  const unreadMails = new Map<string, Mail>();
  const recipients: string[] = [];
  smtp.on('new', (mail: Mail) => {
    for (const { address } of mail.to) {
      unreadMails.set(address, mail);
      recipients.push(address);
    }
  });

  async function waitForCode(address: string): Promise<string> {
    const mail = await waitUntil(`a mail to ${address}`, () => unreadMails.get(address), 30_000);
    unreadMails.delete(address);
    const code = /\b\d{6}\b/.exec(mail.text)?.[0];
    if (!code) throw new Error(`The mail "${mail.subject}" to ${address} has no six-digit code.`);
    return code;
  }

  return {
    smtpUrl: `smtp://${loopbackHost}:${smtp.getPort()}`,
    waitForCode,
    listRecipients: () => [...recipients],
  };
}
