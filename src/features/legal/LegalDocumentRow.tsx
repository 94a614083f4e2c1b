import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LegalDocumentName } from '@/api/generated/types.gen';
import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

const ICONS: Record<LegalDocumentName, IconComponent> = {
  terms: FileText,
  privacy: ShieldCheck,
  community: UsersRound,
  reviews: Star,
  contact: LifeBuoy,
};

export function LegalDocumentRow({ name }: { name: LegalDocumentName }): ReactElement {
  const { t } = useTranslation('legal');
  return (
    <ListRow title={t(name)} icon={ICONS[name]} onPress={() => router.push(`/legal/${name}`)} />
  );
}
