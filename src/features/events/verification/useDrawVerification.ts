import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getEvent, getTicketList } from '@/api/generated/sdk.gen';
import type { DrawProof } from '@/api/generated/types.gen';
import { SLOW_REQUEST_TIMEOUT_MS } from '@/api/httpClient';
import { useStoredTicket } from '@/features/events/verification/useStoredTicket';
import { verifyDraw, type Verification } from '@/features/events/verification/verifyDraw';
import { useStoredValue } from '@/query/useStoredValue';

export interface VerificationProgress {
  stage: 'downloading' | 'ranking';
  /** The completed part of the stage, from 0 to 100. */
  percent: number;
}

interface DrawVerification {
  query: UseQueryResult<Verification>;
  progress: VerificationProgress;
}

/** The outcome of the last verification of the event's draw on this device. */
export function useStoredVerification(
  eventId: string,
): [Verification | null, (verification: Verification) => void] {
  return useStoredValue<Verification | null>(`verification:${eventId}`, null);
}

/** Downloads the ticket list and verifies the draw once `isEnabled`. Unmounting cancels both. */
export function useDrawVerification(
  eventId: string,
  proof: DrawProof,
  isEnabled: boolean,
): DrawVerification {
  const { storedTicket } = useStoredTicket(eventId);
  const [, storeVerification] = useStoredVerification(eventId);
  const [stage, setStage] = useState<VerificationProgress['stage']>('downloading');
  const [percent, setPercent] = useState(0);

  function reportProgress(currentStage: VerificationProgress['stage'], fraction: number): void {
    setStage(currentStage);
    setPercent(Math.floor(fraction * 100));
  }

  async function runVerification(signal: AbortSignal): Promise<Verification> {
    const path = { id: eventId };
    reportProgress('downloading', 0);
    // A cached entry could predate a promotion that `proof` lists, so the event is fetched again.
    const { data: event } = await getEvent({ path, signal });
    const { data: ticketList } = await getTicketList({
      path,
      signal,
      timeout: SLOW_REQUEST_TIMEOUT_MS,
      onDownloadProgress: ({ loaded }) =>
        reportProgress('downloading', loaded / Math.max(1, proof.ticketListBytes)),
    });
    const verification = await verifyDraw(
      { proof, ticketList, event, ticket: storedTicket ?? event.entry, entry: event.entry },
      { signal, onProgress: (fraction) => reportProgress('ranking', fraction) },
    );
    storeVerification(verification);
    return verification;
  }

  const query = useQuery({
    queryKey: ['drawVerification', proof.drawSeed],
    queryFn: ({ signal }) => runVerification(signal),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { query, progress: { stage, percent } };
}
