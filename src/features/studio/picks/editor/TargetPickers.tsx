import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listManagedArticlesInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';
import { useEventList } from '@/features/events/queries';
import { ManagedArticleRow } from '@/features/studio/articles/ManagedArticleRow';
import { NoArticlesView } from '@/features/studio/articles/NoArticlesView';
import type { TargetSelection } from '@/features/studio/picks/editor/sectionForm';
import { useCursorList } from '@/query/useCursorList';

const EVENT_STATES = ['open', 'upcoming', 'closed'] as const;

export type TargetType = 'collab' | 'event' | 'article';

interface OptionsProps {
  onSelect: (selection: TargetSelection) => void;
}

interface TargetPickersProps extends OptionsProps {
  /** The picker that is open. */
  openType: TargetType | null;
  onClose: () => void;
  categoryId?: string;
  selectedCollabIds: string[];
}

export function TargetPickers({
  openType,
  onClose,
  onSelect,
  categoryId,
  selectedCollabIds,
}: TargetPickersProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks.targets' });

  function selectAndClose(selection: TargetSelection): void {
    onSelect(selection);
    onClose();
  }

  return (
    <>
      <CollabPickerSheet
        isOpen={openType === 'collab'}
        onClose={onClose}
        categoryId={categoryId}
        selectedIds={selectedCollabIds}
        onSelect={({ id, title, images, priceKrw }) =>
          onSelect({
            collabId: id,
            target: { title, image: images[0] ?? null, priceKrw, isAvailable: true },
          })
        }
      />
      <Sheet size="full" isOpen={openType === 'event'} onClose={onClose} title={t('chooseEvent')}>
        <EventOptions onSelect={selectAndClose} />
      </Sheet>
      <Sheet
        size="full"
        isOpen={openType === 'article'}
        onClose={onClose}
        title={t('chooseArticle')}
      >
        <ArticleOptions onSelect={selectAndClose} />
      </Sheet>
    </>
  );
}

function EventOptions({ onSelect }: OptionsProps): ReactElement {
  const { t } = useTranslation(['studio', 'events']);
  const [state, setState] = useState<(typeof EVENT_STATES)[number]>('open');
  const events = useEventList({ state });
  return (
    <PaginatedList
      list={events}
      header={
        <SegmentedControl
          options={EVENT_STATES.map((value) => ({ value, label: t(`events:tabs.${value}`) }))}
          value={state}
          onChange={setState}
          isFullWidth
        />
      }
      renderItem={({ id, title, brand, cover, cancelledAt }) => (
        <ListRow
          title={title}
          subtitle={brand.name}
          leading={<Thumbnail photo={cover} />}
          trailing={null}
          onPress={() =>
            onSelect({ eventId: id, target: { title, image: cover, isAvailable: !cancelledAt } })
          }
        />
      )}
      empty={<StateView kind="empty" title={t('filter.noMatches')} isCompact />}
    />
  );
}

function ArticleOptions({ onSelect }: OptionsProps): ReactElement {
  const articles = useCursorList(listManagedArticlesInfiniteOptions());
  return (
    <PaginatedList
      list={articles}
      renderItem={(article) => {
        const { id, title, cover, status } = article;
        const target = { title, image: cover, isAvailable: status === 'published' };
        return (
          <ManagedArticleRow
            article={article}
            onPress={() => onSelect({ articleId: id, target })}
          />
        );
      }}
      empty={<NoArticlesView isCompact />}
    />
  );
}
