import type { Stack } from './stack';
import { waitUntil } from './waitUntil';

/** Waits until no job is due. Throws if a job has failed. */
export async function waitForJobs({ database }: Stack, timeoutMs?: number): Promise<void> {
  async function isQueueIdle(): Promise<boolean> {
    const { rows } = await database.query<{ kind: string; last_error: string | null }>(
      `SELECT kind, last_error FROM jobs
       WHERE run_at <= now() OR last_error IS NOT NULL
       ORDER BY last_error LIMIT 1`,
    );
    const [job] = rows;
    if (job?.last_error) throw new Error(`The job ${job.kind} failed: ${job.last_error}`);
    return job === undefined;
  }
  await waitUntil('the due jobs to finish', isQueueIdle, timeoutMs);
}

/** Runs the periodic task `kind` now, and waits for it. */
export async function runPeriodicTask(
  stack: Stack,
  kind: string,
  timeoutMs?: number,
): Promise<void> {
  await stack.database.query('INSERT INTO jobs (kind) VALUES ($1)', [kind]);
  await waitForJobs(stack, timeoutMs);
}
