import { setTimeout } from 'node:timers/promises';

import { waitUntil } from '../../dev/stack/waitUntil';
import { type Failure, toFailure } from './failures';
import type { Fault } from './faults';

const retryDelayMs = 500;

export interface Workload<Result> {
  /** Sends request number `index`. A retry has the same index. */
  sendRequest: (index: number) => Promise<Result>;
  clientCount: number;
  /** The acknowledgements to wait for before the fault, and again after the recovery. */
  phaseLength: number;
}

export interface LoadOutcome<Result> {
  /** The acknowledged result of every request, by index. */
  results: Result[];
  /** The distinct failures. */
  failures: Failure[];
}

/**
 * Runs `workload` before, during and after `fault`, which lasts until a request has failed. Like a
 * member, a client repeats a failed request until it is acknowledged, and never after that.
 */
export async function runLoadThroughFault<Result>(
  { sendRequest, clientCount, phaseLength }: Workload<Result>,
  fault: Fault,
): Promise<LoadOutcome<Result>> {
  const results: Result[] = [];
  const failures = new Map<string, Failure>();
  let startedCount = 0;
  let acknowledgedCount = 0;
  let state: 'running' | 'draining' | 'ended' = 'running';

  async function sendUntilAcknowledged(index: number): Promise<void> {
    while (state !== 'ended') {
      try {
        results[index] = await sendRequest(index);
        acknowledgedCount += 1;
        return;
      } catch (error) {
        const failure = toFailure(error);
        failures.set(failure.code, failure);
        await setTimeout(retryDelayMs);
      }
    }
  }

  async function runClient(): Promise<void> {
    while (state === 'running') await sendUntilAcknowledged(startedCount++);
  }

  async function waitForAcknowledgements(getTargetCount: () => number): Promise<void> {
    await waitUntil('acknowledgements', () => acknowledgedCount >= getTargetCount()).catch(
      (cause: unknown) => {
        throw new Error(`The load stalled with the failures [${[...failures.keys()]}].`, { cause });
      },
    );
  }

  async function runPhases(): Promise<void> {
    await waitForAcknowledgements(() => phaseLength);
    await fault.inject();
    await waitUntil('a request to fail', () => failures.size > 0);
    await fault.recover();
    const finalCount = acknowledgedCount + phaseLength;
    await waitForAcknowledgements(() => finalCount);
    state = 'draining';
    await waitForAcknowledgements(() => startedCount);
  }

  try {
    await Promise.all([runPhases(), ...Array.from({ length: clientCount }, runClient)]);
  } finally {
    state = 'ended';
  }
  return { results, failures: [...failures.values()] };
}
