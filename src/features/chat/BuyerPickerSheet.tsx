import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Thread } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { TextLink } from '@/components/ui/TextLink';
import { useThreadList } from '@/features/chat/queries';
import { useFormat } from '@/components/useFormat';
import { joinDetails } from '@/lib/text';

interface BuyerOptionsProps {
  listingId: string;
  onSelect: (thread: Thread) => unknown;
}

interface BuyerPickerSheetProps extends BuyerOptionsProps {
  title: string;
  isOpen: boolean;
  /** Also called before `onSelect` and `onSelectOther`. */
  onClose: () => void;
  /** The choice that names none of the buyers. */
  otherLabel: string;
  onSelectOther: () => unknown;
}

/** Lets a seller choose among the buyers who are chatting on a listing. */
export function BuyerPickerSheet({
  listingId,
  onSelect,
  otherLabel,
  onSelectOther,
  ...sheetProps
}: BuyerPickerSheetProps): ReactElement {
  function selectThread(thread: Thread): void {
    sheetProps.onClose();
    onSelect(thread);
  }

  function selectOther(): void {
    sheetProps.onClose();
    onSelectOther();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={otherLabel} variant="secondary" onPress={selectOther} />}
    >
      <BuyerOptions listingId={listingId} onSelect={selectThread} />
    </Sheet>
  );
}

function BuyerOptions({ listingId, onSelect }: BuyerOptionsProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { formatRelativeTime } = useFormat();
  const { items, query, loadNextPage } = useThreadList({ listingId });

  function renderOption(thread: Thread): ReactElement | null {
    if (thread.partnerStatus !== 'active') return null;
    const nickname = thread.partner?.nickname ?? t('partner.hidden');
    return (
      <ListRow
        key={thread.id}
        leading={<Avatar photo={thread.partner?.avatar} name={nickname} />}
        title={nickname}
        subtitle={joinDetails(
          thread.isReservedForBuyer && t('reservation.forBuyer'),
          formatRelativeTime(thread.lastMessageAt),
        )}
        onPress={() => onSelect(thread)}
      />
    );
  }

  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={2} />} isCompact>
      {() => (
        <View>
          {items.map(renderOption)}
          {query.hasNextPage && (
            <TextLink label={t('common:actions.more')} onPress={loadNextPage} />
          )}
        </View>
      )}
    </QueryView>
  );
}
