import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { BrandEditor } from '@/features/studio/brands/BrandEditor';
import { useCurrentBrandQuery, useUpdateBrandMutation } from '@/features/studio/brands/queries';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';

/** An admin edits any brand. */
export function EditBrandScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <BrandProfileEditor id={id} />;
}

/** A manager edits their own brand. */
export function EditOwnBrandScreen(): ReactElement {
  const { id } = useManagedBrand();
  return <BrandProfileEditor id={id} />;
}

function BrandProfileEditor({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'brands' });
  const query = useCurrentBrandQuery(id);
  const { mutateAsync: updateBrand } = useUpdateBrandMutation();
  const [cachedAt] = useState(query.dataUpdatedAt);
  // The form reads its values once, so a cached copy would overwrite newer edits when saved.
  const data = query.dataUpdatedAt === cachedAt ? undefined : query.data;
  return (
    <QueryScreen
      query={{ data, error: query.error, refetch: query.refetch }}
      title={t('editProfile')}
    >
      {(brand) => (
        <BrandEditor
          title={t('editProfile')}
          brand={brand}
          saveBrand={(body) => updateBrand({ path: { id }, body })}
        />
      )}
    </QueryScreen>
  );
}
