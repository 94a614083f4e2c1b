import { requestCode, verifyCode } from '@/api/generated/sdk.gen';

import { waitForJobs } from '../dev/stack/jobs';
import { startMailCatcher } from '../dev/stack/mailCatcher';
import type { Stack } from '../dev/stack/stack';
import { createApiClient } from '../dev/stack/users';
import { listWinnerMailRecipients, prepareDraw, winnerEmails } from './support/draws';
import { FaultProxy } from './support/faultProxy';
import { serviceFaults } from './support/faults';
import { expect, test as baseTest } from './support/fixtures';
import { waitForJobFailure, waitForJobsAndRetries } from './support/jobs';
import { runLoadThroughFault } from './support/load';

const test = baseTest.extend<{ setup: { stack: Stack; smtp: FaultProxy } }>({
  setup: async ({ cleanup, startServer }, use) => {
    const mailCatcher = await startMailCatcher(cleanup);
    const smtp = await FaultProxy.start(cleanup, mailCatcher.smtpUrl);
    const stack = await startServer({ mailCatcher, environment: { SMTP_URL: smtp.url } });
    await use({ stack, smtp });
  },
});

for (const { name, createFault } of serviceFaults) {
  test(`every acknowledged code signs in when SMTP was ${name}`, async ({ setup }) => {
    const { stack, smtp } = setup;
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

test('each winner gets one mail after SMTP was down', async ({ setup: { stack, smtp } }) => {
  const requestDraw = await prepareDraw(stack, 10);
  smtp.refuseConnections();
  await requestDraw();
  await waitForJobFailure(stack, 'send_mail');

  await smtp.restore();
  await waitForJobsAndRetries(stack);

  await expect.poll(() => listWinnerMailRecipients(stack)).toEqual(winnerEmails);
});

test('each winner gets one mail from a slow SMTP server', async ({ setup: { stack, smtp } }) => {
  const requestDraw = await prepareDraw(stack, 10);
  // A mail takes five replies or more, which together exceed the 8 s timeout of a sign-in mail.
  smtp.delayResponses(1700);

  await requestDraw();
  await waitForJobs(stack);

  await expect.poll(() => listWinnerMailRecipients(stack)).toEqual(winnerEmails);
});
