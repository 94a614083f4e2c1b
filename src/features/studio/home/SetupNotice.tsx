import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { limits } from '@/api/generated/limits.gen';
import { Notice } from '@/components/ui/Notice';
import { useBrandList } from '@/features/brands/queries';
import { useStaffList } from '@/features/studio/roles/queries';

const STEP_PATHS = {
  firstBrand: '/studio/brands/new',
  secondBrand: '/studio/brands/new',
  manager: '/studio/roles',
} as const;

/** Null while the lists load, and once a collab can be published. */
function useSetupStep(): keyof typeof STEP_PATHS | null {
  const brands = useBrandList({});
  const staff = useStaffList();
  if (!brands.query.isSuccess || !staff.query.isSuccess) return null;
  if (brands.items.length === 0) return 'firstBrand';
  if (brands.items.length < limits.NewCollab.partnerIds.minItems) return 'secondBrand';
  const hasManager = staff.items.some(({ roles }) => roles.includes('brand_manager'));
  return hasManager || staff.query.hasNextPage ? null : 'manager';
}

/** The admin's next step toward the first collab. */
export function SetupNotice(): ReactElement | null {
  const { t } = useTranslation('studio', { keyPrefix: 'home.setup' });
  const step = useSetupStep();
  if (!step) return null;
  return (
    <Notice
      title={t('title')}
      message={t(`${step}.message`)}
      action={{ label: t(`${step}.action`), onPress: () => router.push(STEP_PATHS[step]) }}
    />
  );
}
