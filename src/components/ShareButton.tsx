import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/services/ServicesContext';

/** A header button that opens the system share sheet. */
export function ShareButton(link: { title: string; url: string }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <IconButton icon={Share} label={t('actions.share')} onPress={() => services.shareLink(link)} />
  );
}
