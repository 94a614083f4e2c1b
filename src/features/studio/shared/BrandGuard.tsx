import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';

interface BrandGuardProps {
  brandIds: readonly string[];
  children: ReactElement;
}

/** Shows the screen `children` only to a manager of one of `brandIds`. */
export function BrandGuard({ brandIds, children }: BrandGuardProps): ReactElement {
  const { t } = useTranslation('studio');
  const brand = useManagedBrand();
  if (brandIds.includes(brand.id)) return children;
  return (
    <Screen>
      <StateView kind="forbidden" message={t('otherBrand')} />
    </Screen>
  );
}
