import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { ListingSectionProps } from '@/features/listings/detail/sectionProps';

export function ListingSeller({ listing: { seller } }: ListingSectionProps): ReactElement {
  return (
    <Card>
      <ListRow
        title={seller.nickname}
        leading={<Avatar photo={seller.avatar} name={seller.nickname} size={48} />}
        isCompact
      />
    </Card>
  );
}
