import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { NotificationKind } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/Icon';

export const KIND_ICONS: Record<NotificationKind, IconComponent> = {
  new_collab: Sparkles,
  release: AlarmClock,
  event_open: Ticket,
  event_result: Trophy,
  like: Heart,
  comment: MessageSquareText,
  follow: UserPlus,
  chat: MessageCircle,
  trade: Handshake,
  listing_alert: Tag,
  moderation: ShieldCheck,
};
