import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CollabSummary } from '@/api/generated/types.gen';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { formatPartnerNames } from '@/features/collabs/labels';

interface CollabRowProps extends Partial<ListRowProps> {
  collab: Pick<CollabSummary, 'id' | 'title' | 'images' | 'partners'>;
}

/** By default a press opens the collab. */
export function CollabRow({ collab, ...rowProps }: CollabRowProps): ReactElement {
  return (
    <ListRow
      title={collab.title}
      subtitle={formatPartnerNames(collab)}
      leading={<Thumbnail photo={collab.images[0]} />}
      onPress={() => router.push(`/collabs/${collab.id}`)}
      {...rowProps}
    />
  );
}
