import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { ListingAlertSheet } from '@/features/market/alerts/ListingAlertSheet';

interface ListingAlertButtonProps {
  collab: CollabSummary;
  initialSize?: string;
}

export function ListingAlertButton(sheetProps: ListingAlertButtonProps): ReactElement {
  const { t } = useTranslation('market');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t('alerts.set')}
        icon={BellRing}
        variant="tonal"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      <ListingAlertSheet isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps} />
    </>
  );
}
