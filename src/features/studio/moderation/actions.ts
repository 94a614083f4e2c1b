import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import type { ModerationAction, ModerationCase } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/Icon';
import { findAppealedRestriction } from '@/features/studio/moderation/caseSelectors';

export const ACTION_ICONS: Record<ModerationAction, IconComponent> = {
  hide: EyeOff,
  dismiss: Check,
  restore: Eye,
  suspend: Ban,
  reinstate: UserRoundCheck,
  void: Undo2,
  reject_appeal: CircleX,
};

export function isPenalty(action: ModerationAction): boolean {
  return action === 'hide' || action === 'suspend' || action === 'void';
}

/** Returns the available actions that settle what the case is waiting for, main action last. */
export function selectMainActions(moderationCase: ModerationCase): ModerationAction[] {
  return listDecisions(moderationCase).filter((action) =>
    moderationCase.availableActions.includes(action),
  );
}

function listDecisions(moderationCase: ModerationCase): ModerationAction[] {
  if (moderationCase.openReportCount > 0) return ['dismiss', 'hide', 'void'];
  const restriction = findAppealedRestriction(moderationCase);
  if (!restriction) return [];
  return ['reject_appeal', restriction.kind === 'suspended' ? 'reinstate' : 'restore'];
}
