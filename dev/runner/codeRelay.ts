import type { CleanupStack } from '../stack/command';
import { startHttpServer } from '../stack/httpServer';
import type { MailCatcher } from '../stack/mailCatcher';
import type { Hosts } from '../stack/stack';
import { getAccountEmail, testAccounts } from '../testLogins/testAccounts';

/**
 * Answers `GET /<test account key>` with that account's newest sign-in code, because a phone cannot
 * reach the loopback mail catcher. Returns the relay's URL.
 */
export async function startCodeRelay(
  cleanup: CleanupStack,
  mailCatcher: MailCatcher,
  hosts: Hosts,
  webOrigins: string[],
): Promise<string> {
  const port = await startHttpServer(
    cleanup,
    (request, response) => {
      const origin = webOrigins.find((webOrigin) => webOrigin === request.headers.origin);
      if (origin) response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Cache-Control', 'no-store');

      const account = testAccounts.find(({ key }) => request.url === `/${key}`);
      if (!account) {
        response.writeHead(404).end();
        return;
      }
      mailCatcher.waitForCode(getAccountEmail(account.key)).then(
        (code) =>
          response.setHeader('Content-Type', 'application/json').end(JSON.stringify({ code })),
        () => response.writeHead(504).end(),
      );
    },
    hosts.listen,
  );
  return `http://${hosts.public}:${port}`;
}
