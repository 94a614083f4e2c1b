import Handshake from 'lucide-react-native/icons/handshake';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Reply from 'lucide-react-native/icons/reply';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CaseSummary, ReportTargetType } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { CaseBadges } from '@/features/studio/moderation/CaseBadges';
import { hasPrivateImages } from '@/features/studio/moderation/caseSelectors';
import { openCase } from '@/features/studio/moderation/openCase';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';
import { spacing } from '@/theme/tokens';

export const CASE_IMAGE_SIZE = 68;

const TARGET_ICONS: Record<ReportTargetType, IconComponent> = {
  post: Shirt,
  comment: MessageSquareText,
  listing: ShoppingBag,
  user: UserRound,
  message: MessageCircle,
  review: Star,
  reply: Reply,
  trade: Handshake,
};

export function CaseRow({ summary }: { summary: CaseSummary }): ReactElement {
  const { t } = useTranslation('moderator');
  const { formatRelativeTime } = useFormat();
  const { targetType, content, owner, openedAt } = summary;
  const typeName = t(`types.${targetType}`);
  // A private photo is shown only inside its case.
  const cover = hasPrivateImages(summary) ? undefined : content?.images[0];
  return (
    <Pressable feedback="fade" onPress={() => openCase(summary.targetId)} style={styles.row}>
      {cover ? (
        <Thumbnail photo={cover} size={CASE_IMAGE_SIZE} />
      ) : (
        <IconTile
          icon={TARGET_ICONS[targetType]}
          tone="secondary"
          size={CASE_IMAGE_SIZE}
          iconSize={26}
        />
      )}
      <View style={styles.body}>
        <View>
          <Text variant="bodyStrong" numberOfLines={1}>
            {content?.title ?? content?.text ?? typeName}
          </Text>
          <Text variant="label" tone="secondary" numberOfLines={1}>
            {joinDetails(
              typeName,
              openedAt !== null && formatRelativeTime(openedAt),
              targetType !== 'user' && (owner?.nickname ?? t('deletedAccount')),
            )}
          </Text>
        </View>
        <CaseBadges summary={summary} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.xs },
});
