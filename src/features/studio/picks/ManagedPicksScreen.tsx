import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedPicksSection } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { StateView } from '@/components/ui/StateView';
import { Text } from '@/components/ui/Text';
import { getSectionTitle } from '@/features/picks/labels';
import {
  useManagedSectionsQuery,
  useReorderSectionsMutation,
} from '@/features/studio/picks/queries';
import { SectionCard } from '@/features/studio/picks/SectionCard';
import { SECTION_ICONS, SECTION_KINDS } from '@/features/studio/picks/sectionKinds';
import { MoveButtons } from '@/features/studio/shared/MoveButtons';
import { NewButton } from '@/features/studio/shared/NewButton';
import { useLanguage } from '@/i18n/i18n';
import { moveItem } from '@/lib/moveItem';
import { spacing } from '@/theme/tokens';

export function ManagedPicksScreen(): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks' });
  const query = useManagedSectionsQuery();

  function showKindMenu(): void {
    const hasRising = query.data?.some(({ kind }) => kind === 'rising');
    const actions = SECTION_KINDS.filter((kind) => kind !== 'rising' || !hasRising).map((kind) => ({
      label: t(`kinds.${kind}.title`),
      subtitle: t(`kinds.${kind}.description`),
      icon: SECTION_ICONS[kind],
      onPress: (): void => router.push(`/studio/picks/new?kind=${kind}`),
    }));
    showActionMenu({ title: t('new'), actions });
  }

  return (
    <Screen
      title={t('title')}
      actions={<NewButton label={t('new')} onPress={showKindMenu} />}
      footer={
        <Button
          label={t('preview')}
          icon={Eye}
          variant="tonal"
          onPress={() => router.push('/studio/picks/preview')}
        />
      }
    >
      <ScreenScroll gap={spacing.cardGap} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<SkeletonRows rowCount={5} imageSize={48} />}>
          {(sections) =>
            sections.length > 0 ? (
              <SectionList sections={sections} />
            ) : (
              <StateView
                kind="empty"
                title={t('empty.title')}
                message={t('empty.message')}
                action={{ label: t('empty.action'), onPress: showKindMenu }}
              />
            )
          }
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function SectionList({ sections }: { sections: ManagedPicksSection[] }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks' });
  const language = useLanguage();
  const { mutate: reorderSections } = useReorderSectionsMutation();

  function moveSection(section: ManagedPicksSection, targetIndex: number): void {
    playHaptic('selection');
    reorderSections(moveItem(sections, section, targetIndex));
  }

  return (
    <>
      <Text variant="label" tone="secondary">
        {t('hint')}
      </Text>
      {sections.map((section, index) => (
        <SectionCard
          key={section.id}
          section={section}
          moveButtons={
            <MoveButtons
              name={getSectionTitle(section, language)}
              index={index}
              itemCount={sections.length}
              onMove={(targetIndex) => moveSection(section, targetIndex)}
            />
          }
        />
      ))}
    </>
  );
}
