import type { CaseSummary, ReportReason, Restriction } from '@/api/generated/types.gen';

/** Returns the most frequent reason in the members' open reports. */
export function findMainReason({ reports }: CaseSummary): ReportReason | undefined {
  const reasons = reports
    .filter(({ state, matchedTerms }) => state === 'open' && matchedTerms.length === 0)
    .map(({ reason }) => reason);
  const countReports = (reason: ReportReason): number =>
    reasons.filter((other) => other === reason).length;
  return [...reasons].sort((first, second) => countReports(second) - countReports(first))[0];
}

export function hasTermMatch({ reports }: CaseSummary): boolean {
  return reports.some(({ state, matchedTerms }) => state === 'open' && matchedTerms.length > 0);
}

export function findAppealedRestriction({ restrictions }: CaseSummary): Restriction | undefined {
  return restrictions.find(({ appeal }) => appeal?.state === 'pending');
}

/** True for a chat photo and for the photos of a deleted account, which need the access token. */
export function hasPrivateImages({ targetType, owner }: CaseSummary): boolean {
  return targetType === 'message' || owner === null;
}
