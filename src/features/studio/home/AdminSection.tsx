import { router } from 'expo-router';
import Shapes from 'lucide-react-native/icons/shapes';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { StateView } from '@/components/ui/StateView';
import { BrandRow } from '@/features/brands/BrandRow';
import { useBrandList } from '@/features/brands/queries';
import { SetupNotice } from '@/features/studio/home/SetupNotice';
import { RecentSection } from '@/features/studio/shared/RecentSection';
import { ToolCard } from '@/features/studio/shared/ToolCard';

const TOOLS = [
  { area: 'roles', icon: UsersRound },
  { area: 'categories', icon: Shapes },
] as const;

export function AdminSection(): ReactElement {
  const { t } = useTranslation('studio');
  const brands = useBrandList({});
  return (
    <>
      <Section title={t('roles.names.admin')}>
        <SetupNotice />
        {TOOLS.map(({ area, icon }) => (
          <ToolCard
            key={area}
            icon={icon}
            title={t(`${area}.title`)}
            subtitle={t(`${area}.summary`)}
            onPress={() => router.push(`/studio/${area}`)}
          />
        ))}
      </Section>
      <RecentSection
        title={t('brands.title')}
        list={brands}
        renderRow={(brand) => (
          <BrandRow brand={brand} onPress={() => router.push(`/studio/brands/${brand.id}`)} />
        )}
        empty={
          <StateView
            kind="empty"
            icon={Store}
            title={t('brands.empty.title')}
            message={t('brands.empty.message')}
            isCompact
          />
        }
        onSeeAll={() => router.push('/studio/brands')}
      />
    </>
  );
}
