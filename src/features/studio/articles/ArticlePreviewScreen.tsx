import { router, useLocalSearchParams } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Article } from '@/api/generated/types.gen';
import { QueryScreen } from '@/components/QueryView';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/Confirmation';
import { goBack } from '@/components/ui/goBack';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { Notice } from '@/components/ui/Notice';
import { ArticleLayout, ArticleSkeleton } from '@/features/articles/ArticleLayout';
import {
  useDeleteArticleMutation,
  useManagedArticleQuery,
  usePublishArticleMutation,
  useUnpublishArticleMutation,
} from '@/features/studio/articles/queries';
import { PublicationButtons } from '@/features/studio/shared/PublicationButtons';
import { useFormat } from '@/components/useFormat';
import { useIsOnline } from '@/query/online';

const NOTICE_APPEARANCES = {
  draft: { tone: 'info', icon: Eye },
  scheduled: { tone: 'warning', icon: CalendarClock },
  published: { tone: 'success', icon: CircleCheck },
} as const;

/** The one destructive action that each status allows. */
const REMOVAL_ACTIONS = {
  draft: { name: 'delete', icon: Trash },
  scheduled: { name: 'unschedule', icon: CalendarX },
  published: { name: 'unpublish', icon: EyeOff },
} as const;

type ActionName = 'publish' | 'delete' | 'unschedule' | 'unpublish';

export function ArticlePreviewScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useManagedArticleQuery(id);
  return (
    <QueryScreen query={query} skeleton={<ArticleSkeleton />}>
      {(article) => (
        <ArticleLayout
          article={article}
          actions={<HeaderActions article={article} />}
          notice={<StatusNotice article={article} />}
          footer={article.status !== 'published' && <PreviewFooter article={article} />}
        />
      )}
    </QueryScreen>
  );
}

function openEditor({ id }: Article): void {
  router.push(`/studio/articles/${id}/edit`);
}

function useActionConfirmation(name: ActionName): () => Promise<boolean> {
  const { t } = useTranslation('studio');
  return () =>
    confirmAction({
      title: t(`articles.actions.${name}.title`),
      message: t(`articles.actions.${name}.message`),
      confirmLabel: t(`articles.actions.${name}.label`),
      cancelLabel: t('notNow'),
      isDestructive: name !== 'publish',
    });
}

function StatusNotice({ article: { status, publishedAt } }: { article: Article }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.statusMessages' });
  const { formatDateTime } = useFormat();
  const message = t(status, { date: publishedAt ? formatDateTime(publishedAt) : '' });
  return <Notice {...NOTICE_APPEARANCES[status]} message={message} />;
}

function HeaderActions({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation(['common', 'studio']);
  const isOnline = useIsOnline();
  const { name, icon } = REMOVAL_ACTIONS[article.status];
  const confirmRemoval = useActionConfirmation(name);
  const { mutate: unpublishArticle } = useUnpublishArticleMutation();
  const { mutate: deleteArticle } = useDeleteArticleMutation();

  async function removeArticle(): Promise<void> {
    if (!(await confirmRemoval())) return;
    const request = { path: { id: article.id } };
    if (name === 'delete') deleteArticle(request, { onSuccess: goBack });
    else unpublishArticle(request);
  }

  const removalAction = {
    label: t(`studio:articles.actions.${name}.label`),
    icon,
    isDestructive: true,
    disabled: !isOnline,
    onPress: removeArticle,
  };
  return (
    <>
      <IconButton icon={Pencil} label={t('actions.edit')} onPress={() => openEditor(article)} />
      <MenuButton actions={[removalAction]} />
    </>
  );
}

function PreviewFooter({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles' });
  const confirmPublication = useActionConfirmation('publish');
  const publication = usePublishArticleMutation({ successMessage: t('published') });
  const scheduling = usePublishArticleMutation({
    successMessage: t('schedule.saved'),
    showsError: false,
  });
  const { id, version, cover, blocks } = article;

  async function publishNow(): Promise<void> {
    if (await confirmPublication()) publication.mutate({ path: { id }, body: { version } });
  }

  if (!cover || blocks.length === 0) {
    return (
      <Button label={t(cover ? 'needsBody' : 'needsCover')} onPress={() => openEditor(article)} />
    );
  }
  return (
    <PublicationButtons
      publishLabel={t('actions.publish.label')}
      isPublishing={publication.isPending}
      onPublish={publishNow}
      schedule={{
        title: t('schedule.title'),
        hint: t('schedule.hint'),
        publishAt: article.publishedAt,
        onSubmit: (body) => scheduling.mutateAsync({ path: { id }, body: { ...body, version } }),
      }}
    />
  );
}
