import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { ManagedArticleRow } from '@/features/studio/articles/ManagedArticleRow';
import { NoArticlesView } from '@/features/studio/articles/NoArticlesView';
import { useManagedArticleList } from '@/features/studio/articles/queries';
import { RecentSection } from '@/features/studio/shared/RecentSection';
import { ToolCard } from '@/features/studio/shared/ToolCard';

export function EditorSection(): ReactElement {
  const { t } = useTranslation('studio');
  const articles = useManagedArticleList();
  return (
    <>
      <Section title={t('roles.names.editor')}>
        <ToolCard
          icon={PenLine}
          title={t('articles.write')}
          subtitle={t('articles.summary')}
          onPress={() => router.push('/studio/articles/new')}
        />
        <ToolCard
          icon={Sparkles}
          title={t('picks.title')}
          subtitle={t('picks.summary')}
          onPress={() => router.push('/studio/picks')}
        />
      </Section>
      <RecentSection
        title={t('articles.title')}
        list={articles}
        renderRow={(article) => <ManagedArticleRow article={article} />}
        empty={<NoArticlesView isCompact />}
        onSeeAll={() => router.push('/studio/articles')}
      />
    </>
  );
}
