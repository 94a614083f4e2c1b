import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingStatus } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';

const TONES = { active: 'success', reserved: 'warning', sold: 'inverse' } as const;
const PHOTO_TONES = { active: 'photoLight', reserved: 'photoLight', sold: 'photoDark' } as const;

interface ListingStatusBadgeProps {
  status: ListingStatus;
  isOnPhoto?: boolean;
}

export function ListingStatusBadge({
  status,
  isOnPhoto = false,
}: ListingStatusBadgeProps): ReactElement {
  const { t } = useTranslation('market');
  return <Badge label={t(`status.${status}`)} tone={(isOnPhoto ? PHOTO_TONES : TONES)[status]} />;
}
