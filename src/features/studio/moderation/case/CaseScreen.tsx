import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ModerationAction, ModerationCase } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { ACTION_ICONS, isPenalty, selectMainActions } from '@/features/studio/moderation/actions';
import { ActionSheet } from '@/features/studio/moderation/case/ActionSheet';
import { ContentSections } from '@/features/studio/moderation/case/ContentSections';
import { OwnerSections } from '@/features/studio/moderation/case/OwnerSections';
import { ReportsSection } from '@/features/studio/moderation/case/ReportsSection';
import { RestrictionSection } from '@/features/studio/moderation/case/RestrictionSection';
import { replaceCase } from '@/features/studio/moderation/openCase';
import { useCaseQuery, useNextCase } from '@/features/studio/moderation/queries';
import { useIsOnline } from '@/query/online';
import { radii } from '@/theme/tokens';

export function CaseScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCaseQuery(id);
  return (
    <QueryScreen query={query} skeleton={<CaseSkeleton />}>
      {(moderationCase) => (
        <CaseContent moderationCase={moderationCase} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}

interface CaseContentProps {
  moderationCase: ModerationCase;
  onRefresh: () => Promise<unknown>;
}

function CaseContent({ moderationCase, onRefresh }: CaseContentProps): ReactElement {
  const { t } = useTranslation('moderator');
  const isOnline = useIsOnline();
  const [selectedAction, setSelectedAction] = useState<ModerationAction | null>(null);
  const nextCase = useNextCase(moderationCase);
  const mainActions = selectMainActions(moderationCase);
  const menuActions = moderationCase.availableActions.map((action) => ({
    label: t(`actions.${action}.label`),
    icon: ACTION_ICONS[action],
    isDestructive: isPenalty(action),
    disabled: !isOnline,
    onPress: () => setSelectedAction(action),
  }));
  const buttons = mainActions.map((action) => (
    <Button
      key={action}
      label={t(`actions.${action}.label`)}
      variant={action === mainActions.at(-1) ? 'primary' : 'secondary'}
      disabled={!isOnline}
      onPress={() => setSelectedAction(action)}
    />
  ));
  if (nextCase) {
    buttons.push(
      <Button key="next" label={t('case.next')} onPress={() => replaceCase(nextCase.targetId)} />,
    );
  }

  return (
    <Screen
      title={t(`case.title.${moderationCase.targetType}`)}
      actions={<MenuButton label={t('case.allActions')} actions={menuActions} />}
      footer={buttons.length > 0 && <ButtonRow>{buttons}</ButtonRow>}
    >
      <ScreenScroll onRefresh={onRefresh}>
        {moderationCase.isOwnCase && <Notice message={t('case.ownCase')} />}
        <ContentSections moderationCase={moderationCase} />
        {moderationCase.restrictions.map((restriction) => (
          <RestrictionSection key={restriction.id} restriction={restriction} />
        ))}
        <ReportsSection summary={moderationCase} />
        <OwnerSections moderationCase={moderationCase} onSelectAction={setSelectedAction} />
      </ScreenScroll>
      <ActionSheet
        summary={moderationCase}
        action={selectedAction}
        onClose={() => setSelectedAction(null)}
      />
    </Screen>
  );
}

function CaseSkeleton(): ReactElement {
  return (
    <Screen>
      <ScreenScroll>
        <Skeleton width={180} height={24} />
        <Skeleton height={280} radius={radii.card} />
        <SkeletonRows rowCount={3} />
      </ScreenScroll>
    </Screen>
  );
}
