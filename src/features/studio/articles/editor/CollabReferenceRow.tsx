import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { CollabRow } from '@/features/collabs/CollabRow';
import type { CollabReference } from '@/features/studio/articles/editor/articleForm';

type CollabReferenceRowProps = Pick<CollabReference, 'collab'> &
  Pick<ListRowProps, 'onPress' | 'action'>;

export function CollabReferenceRow({
  collab,
  onPress,
  action,
}: CollabReferenceRowProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.form' });
  if (collab) return <CollabRow collab={collab} onPress={onPress} action={action} />;
  return <ListRow title={t('unpublishedCollab')} icon={EyeOff} onPress={onPress} action={action} />;
}
