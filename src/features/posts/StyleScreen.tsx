import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchButton } from '@/components/SearchButton';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/TabScreen';
import { NoPostsView } from '@/features/posts/NoPostsView';
import { PostGrid } from '@/features/posts/PostGrid';
import { usePostList } from '@/features/posts/queries';

export function StyleScreen(): ReactElement {
  const { t } = useTranslation(['posts', 'common']);
  const list = usePostList();
  return (
    <TabScreen
      title={t('common:tabs.style')}
      actions={
        <>
          <SearchButton tab="posts" />
          <Button
            label={t('create')}
            icon={Plus}
            size="small"
            onPress={() => router.push('/posts/new')}
          />
        </>
      }
    >
      <PostGrid list={list} empty={<NoPostsView />} />
    </TabScreen>
  );
}
