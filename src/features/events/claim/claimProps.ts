import type { Claim, EventDetail } from '@/api/generated/types.gen';

export interface ClaimProps {
  event: EventDetail;
  claim: Claim;
}
