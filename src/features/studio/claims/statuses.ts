import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import TimerOff from 'lucide-react-native/icons/timer-off';

import type { ClaimStatus } from '@/api/generated/types.gen';
import type { BadgeTone } from '@/components/ui/Badge';
import type { IconComponent } from '@/components/ui/Icon';

/** In display order, starting with the status that needs the manager. */
export const CLAIM_STATUSES: ClaimStatus[] = [
  'claimed',
  'pending',
  'fulfilled',
  'declined',
  'expired',
];

export const CLAIM_APPEARANCES: Record<ClaimStatus, { icon: IconComponent; tone: BadgeTone }> = {
  claimed: { icon: Package, tone: 'accent' },
  pending: { icon: Hourglass, tone: 'warning' },
  fulfilled: { icon: PackageCheck, tone: 'success' },
  declined: { icon: CircleX, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'neutral' },
};
