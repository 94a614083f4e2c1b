import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SuggestedUser } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Pressable } from '@/components/ui/Pressable';
import { Rail } from '@/components/ui/Rail';
import { Section } from '@/components/ui/Section';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { PreviewCard, PreviewCardSkeleton } from '@/features/discover/PreviewCard';
import { useSuggestedUserList } from '@/features/discover/queries';
import { FollowButton } from '@/features/follows/FollowButton';
import { UserRow } from '@/features/follows/UserRow';
import { spacing } from '@/theme/tokens';

const RAIL_LENGTH = 8;

/** Explains a suggestion by its strongest signal. */
function useSuggestionReason({ sharedCollabs, sharedBrands }: SuggestedUser): string {
  const { t } = useTranslation('discover');
  const interest = sharedCollabs ?? sharedBrands;
  if (!interest) return t('reasons.recentPost');
  const kind = sharedCollabs ? 'collab' : 'brand';
  const { name, count } = interest;
  return count === 1
    ? t(`reasons.${kind}.single`, { name })
    : t(`reasons.${kind}.several`, { name, otherCount: count - 1 });
}

export function SuggestedUserList(): ReactElement {
  const { t } = useTranslation('discover');
  const list = useSuggestedUserList();
  return (
    <PaginatedList
      list={list}
      layout="cards"
      renderItem={(user) => <SuggestedUserCard user={user} />}
      skeleton={<PreviewCardSkeleton />}
      empty={
        <StateView
          kind="empty"
          icon={Users}
          title={t('noSuggestions.title')}
          message={t('noSuggestions.message')}
          action={{
            label: t('noSuggestions.action'),
            onPress: () => router.setParams({ filter: 'all' }),
          }}
        />
      }
    />
  );
}

function SuggestedUserCard({ user }: { user: SuggestedUser }): ReactElement {
  const { t } = useTranslation('discover');
  const reason = useSuggestionReason(user);
  return (
    <PreviewCard
      images={user.recentImages}
      imagesLabel={t('postsOf', { name: user.nickname })}
      href={`/users/${user.id}`}
    >
      <UserRow user={user} subtitle={reason} isCompact />
    </PreviewCard>
  );
}

/** The header of the brand list. Renders nothing without a suggestion. */
export function SuggestedUserRail(): ReactElement | null {
  const { t } = useTranslation('discover');
  const users = useSuggestedUserList().items.slice(0, RAIL_LENGTH);
  if (users.length === 0) return null;
  return (
    <View style={styles.sections}>
      <Section title={t('suggestions')} onSeeAll={() => router.setParams({ filter: 'member' })}>
        <Rail>
          {users.map((user) => (
            <SuggestedUserTile key={user.id} user={user} />
          ))}
        </Rail>
      </Section>
      <SectionHeader title={t('brands')} />
    </View>
  );
}

function SuggestedUserTile({ user }: { user: SuggestedUser }): ReactElement {
  const reason = useSuggestionReason(user);
  return (
    <Card style={styles.tile}>
      <Pressable
        role="link"
        feedback="fade"
        onPress={() => router.push(`/users/${user.id}`)}
        style={styles.identity}
      >
        <Avatar photo={user.avatar} name={user.nickname} size={64} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.nickname}>
          {user.nickname}
        </Text>
        <Text variant="caption" tone="secondary" align="center" numberOfLines={3}>
          {reason}
        </Text>
      </Pressable>
      <FollowButton type="user" target={user} name={user.nickname} />
    </Card>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.cardGap },
  tile: { width: 156, gap: spacing.sm },
  identity: { flexGrow: 1, alignItems: 'center', gap: spacing.xxs, paddingTop: spacing.xs },
  nickname: { maxWidth: '100%', marginTop: spacing.xs },
});
