import type { Stack } from '../../dev/stack/stack';
import { waitUntil } from '../../dev/stack/waitUntil';

async function hasJob({ database }: Stack, condition: string): Promise<boolean> {
  return Boolean((await database.query(`SELECT FROM jobs WHERE ${condition} LIMIT 1`)).rowCount);
}

/** Unlike `waitForJobs`, waits for the retries of failed jobs. */
export async function waitForJobsAndRetries(stack: Stack): Promise<void> {
  const condition = 'run_at <= now() OR failure_count > 0';
  await waitUntil('every job to succeed', async () => !(await hasJob(stack, condition)));
}

/** Waits until a worker runs a job of `kind`, or has failed one. */
export async function waitForJobAttempt(stack: Stack, kind: string): Promise<void> {
  const condition = `kind = '${kind}' AND (lease_id IS NOT NULL OR failure_count > 0)`;
  await waitUntil(`an attempt of ${kind}`, () => hasJob(stack, condition));
}

export async function waitForJobFailure(stack: Stack, kind: string): Promise<void> {
  const condition = `kind = '${kind}' AND failure_count > 0`;
  await waitUntil(`a failure of ${kind}`, () => hasJob(stack, condition));
}
