import { useLocalSearchParams } from 'expo-router';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { StateView } from '@/components/ui/StateView';
import { TileGrid } from '@/components/ui/TileGrid';
import { CollabTileSkeleton } from '@/features/collabs/CollabTile';
import { getSectionTitle } from '@/features/picks/labels';
import { usePicksSectionQuery } from '@/features/picks/queries';
import { SectionItems } from '@/features/picks/SectionItems';
import { useLanguage } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';

const SKELETON_TILE_COUNT = 6;

export function PicksSectionScreen(): ReactElement {
  const { t } = useTranslation('picks');
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePicksSectionQuery(id);
  return (
    <Screen title={query.data && getSectionTitle(query.data, language)}>
      <QueryView query={query} skeleton={<SectionSkeleton />}>
        {(section) => (
          <ScreenScroll gap={spacing.sm} onRefresh={query.refetch}>
            {section.kind === 'rising' && <Notice icon={TrendingUp} message={t('risingRule')} />}
            {section.items.length > 0 ? (
              <SectionItems section={section} isExpanded />
            ) : (
              <StateView
                kind="empty"
                title={t('emptySection.title')}
                message={t('emptySection.message')}
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

function SectionSkeleton(): ReactElement {
  return (
    <ScreenScroll>
      <TileGrid>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <CollabTileSkeleton key={index} isInGrid />
        ))}
      </TileGrid>
    </ScreenScroll>
  );
}
