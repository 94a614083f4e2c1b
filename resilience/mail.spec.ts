import { getAccount, refreshSession, requestCode, verifyCode } from '@/api/generated/sdk.gen';

import { waitForJobs } from '../dev/stack/jobs';
import { type MailCatcher, startMailCatcher } from '../dev/stack/mailCatcher';
import type { Stack } from '../dev/stack/stack';
import { createApiClient, signIn } from '../dev/stack/users';
import { listWinnerMailRecipients, prepareDraw, winnerEmails } from './support/draws';
import { FaultProxy } from './support/faultProxy';
import { serviceFaults } from './support/faults';
import { expect, test as baseTest } from './support/fixtures';
import { waitForJobFailure, waitForJobsAndRetries } from './support/jobs';
import { runLoadThroughFault } from './support/load';
import { getMemberEmail } from './support/members';

const test = baseTest.extend<{ mailCatcher: MailCatcher; smtp: FaultProxy; stack: Stack }>({
  mailCatcher: async ({ cleanup }, use) => use(await startMailCatcher(cleanup)),
  smtp: async ({ cleanup, mailCatcher }, use) =>
    use(await FaultProxy.start(cleanup, mailCatcher.smtpUrl)),
  stack: async ({ startServer, mailCatcher, smtp }, use) =>
    use(await startServer({ mailCatcher, environment: { SMTP_URL: smtp.url } })),
});

for (const { name, createFault } of serviceFaults) {
  test(`every acknowledged code signs in when SMTP was ${name}`, async ({ stack, smtp }) => {
    const client = createApiClient(stack.apiUrl);
    async function sendRequest(index: number): Promise<string> {
      const email = `visitor${index}@example.com`;
      await requestCode({ client, body: { email } });
      return email;
    }

    const workload = { sendRequest, clientCount: 4, phaseLength: 4 };
    const outcome = await runLoadThroughFault(workload, createFault(smtp));

    expect(outcome.failures).toEqual([
      {
        code: 'mail_unavailable',
        message: "We couldn't send the email. Check the address and try again.",
      },
    ]);
    for (const email of outcome.results) {
      const code = await stack.mailCatcher.waitForCode(email);
      const { data: session } = await verifyCode({ client, body: { email, code } });
      expect(session.user.email).toBe(email);
    }
  });
}

test('a session is refreshed while SMTP is down', async ({ stack, smtp }) => {
  const { session } = await signIn(stack, getMemberEmail(0));
  smtp.refuseConnections();

  const { data: tokens } = await refreshSession({
    client: createApiClient(stack.apiUrl),
    body: { refreshToken: session.refreshToken },
  });

  const client = createApiClient(stack.apiUrl, tokens.accessToken);
  expect((await getAccount({ client })).data.id).toBe(session.user.id);
});

test('each winner gets one mail after SMTP was down', async ({ stack, smtp }) => {
  const requestDraw = await prepareDraw(stack, 10);
  smtp.refuseConnections();
  await requestDraw();
  await waitForJobFailure(stack, 'send_mail');

  await smtp.restore();
  await waitForJobsAndRetries(stack);

  await expect.poll(() => listWinnerMailRecipients(stack)).toEqual(winnerEmails);
});

test('each winner gets one mail from a slow SMTP server', async ({ stack, smtp }) => {
  const requestDraw = await prepareDraw(stack, 10);
  // A mail takes five replies or more, which together exceed the 8 s timeout of a sign-in mail.
  smtp.delayResponses(1700);

  await requestDraw();
  await waitForJobs(stack);

  await expect.poll(() => listWinnerMailRecipients(stack)).toEqual(winnerEmails);
});
