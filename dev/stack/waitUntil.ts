import { setTimeout } from 'node:timers/promises';

const pollIntervalMs = 25;

/** Polls `read` until it returns a truthy value. `description` completes "waiting for ...". */
export async function waitUntil<T>(
  description: string,
  read: () => T | false | undefined | Promise<T | false | undefined>,
  timeoutMs = 120_000,
): Promise<T> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) return value;
    await setTimeout(pollIntervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}.`);
}
