import { router } from 'expo-router';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';

/** Its button opens New post, with `collabId` tagged. */
export function NoPostsView({ collabId }: { collabId?: string }): ReactElement {
  const { t } = useTranslation('posts');
  return (
    <StateView
      kind="empty"
      icon={Shirt}
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('shareOutfit'),
        onPress: () => router.push({ pathname: '/posts/new', params: { collabId } }),
      }}
    />
  );
}
