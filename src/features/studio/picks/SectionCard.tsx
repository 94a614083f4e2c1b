import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ManagedPicksSection } from '@/api/generated/types.gen';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { getSectionTitle } from '@/features/picks/labels';
import { useSectionActiveMutation } from '@/features/studio/picks/queries';
import { SECTION_ICONS } from '@/features/studio/picks/sectionKinds';
import { useLanguage } from '@/i18n/i18n';
import { useIsOnline } from '@/query/online';

interface SectionCardProps {
  section: ManagedPicksSection;
  moveButtons: ReactNode;
}

export function SectionCard({ section, moveButtons }: SectionCardProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks' });
  const language = useLanguage();
  const isOnline = useIsOnline();
  const { mutate: setIsActive } = useSectionActiveMutation(section.id);
  const liveCount = section.items.filter(({ status }) => status === 'live').length;
  return (
    <ListGroup>
      <ListRow
        title={getSectionTitle(section, language)}
        subtitle={
          section.kind === 'rising'
            ? t('automatic')
            : t('liveCount', { liveCount, total: section.items.length })
        }
        leading={<SectionImage section={section} />}
        action={moveButtons}
        onPress={() => router.push(`/studio/picks/${section.id}`)}
      />
      <SwitchRow
        title={t('form.active')}
        value={section.active}
        onValueChange={setIsActive}
        disabled={!isOnline}
      />
    </ListGroup>
  );
}

function SectionImage({ section }: { section: ManagedPicksSection }): ReactElement {
  const [firstItem] = section.items;
  if (firstItem) return <Thumbnail photo={firstItem.image ?? firstItem.targetImage} size={48} />;
  return <IconTile icon={SECTION_ICONS[section.kind]} size={48} iconSize={24} />;
}
