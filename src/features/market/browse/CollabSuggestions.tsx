import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollabSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCollabList } from '@/features/collabs/queries';

const MAX_SUGGESTION_COUNT = 8;

interface CollabSuggestionsProps {
  keyword: string;
  onSelect: (collab: CollabSummary) => void;
}

/** The collabs that match `keyword`, as chips that narrow the results to one of them. */
export function CollabSuggestions({ keyword, onSelect }: CollabSuggestionsProps): ReactElement {
  const { t } = useTranslation('market');
  const { items } = useCollabList({ q: keyword });
  return (
    <ChipRow isScrollable>
      {items.slice(0, MAX_SUGGESTION_COUNT).map((collab) => (
        <Chip
          key={collab.id}
          label={collab.title}
          aria-label={t('browse.filterByCollab', { title: collab.title })}
          leading={<Avatar photo={collab.images[0]} name={collab.title} size={24} />}
          onPress={() => onSelect(collab)}
        />
      ))}
    </ChipRow>
  );
}
