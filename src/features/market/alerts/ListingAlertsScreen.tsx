import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CollabSummary, ListingAlert } from '@/api/generated/types.gen';
import { PaginatedList } from '@/components/PaginatedList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { showToast } from '@/components/ui/Toast';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';
import { CollabRow } from '@/features/collabs/CollabRow';
import { ListingAlertSheet } from '@/features/market/alerts/ListingAlertSheet';
import {
  useCreateAlertMutation,
  useDeleteAlertMutation,
  useListingAlertList,
} from '@/features/market/alerts/queries';
import { useListingLabels } from '@/features/market/labels';
import { joinDetails } from '@/lib/text';
import { useIsOnline } from '@/query/online';

interface SheetState {
  isOpen: boolean;
  collab: CollabSummary;
  alert?: ListingAlert;
}

/** Returns a function that deletes an alert and offers to undo that. */
function useAlertDeletion(): (alert: ListingAlert) => void {
  const { t } = useTranslation(['market', 'common']);
  const creation = useCreateAlertMutation();
  const deletion = useDeleteAlertMutation();
  return ({ id, collab, size, maxPriceKrw }) => {
    const action = {
      label: t('common:actions.undo'),
      onPress: (): void => creation.mutate({ body: { collabId: collab.id, size, maxPriceKrw } }),
    };
    deletion.mutate(
      { path: { id } },
      { onSuccess: () => showToast({ message: t('alerts.deleted'), action }) },
    );
  };
}

export function ListingAlertsScreen(): ReactElement {
  const { t } = useTranslation('market');
  const { formatSize, formatPriceRange } = useListingLabels();
  const isOnline = useIsOnline();
  const list = useListingAlertList();
  const deleteAlert = useAlertDeletion();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [sheet, setSheet] = useState<SheetState>();
  const openPicker = (): void => setIsPickerOpen(true);

  function renderAlert(alert: ListingAlert): ReactElement {
    const { collab, size, maxPriceKrw } = alert;
    return (
      <CollabRow
        collab={collab}
        subtitle={joinDetails(
          size === null ? t('size.any') : formatSize(size),
          formatPriceRange(null, maxPriceKrw),
        )}
        onPress={() => setSheet({ isOpen: true, collab, alert })}
        action={
          <IconButton
            icon={Trash}
            label={t('alerts.delete', { title: collab.title })}
            tone="secondary"
            disabled={!isOnline}
            onPress={() => deleteAlert(alert)}
            style={styles.deleteButton}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('alerts.title')}
      actions={<IconButton icon={Plus} label={t('alerts.add')} onPress={openPicker} />}
    >
      <PaginatedList
        list={list}
        renderItem={renderAlert}
        empty={
          <StateView
            kind="empty"
            icon={BellRing}
            title={t('alerts.empty.title')}
            message={t('alerts.empty.message')}
            action={{ label: t('alerts.set'), onPress: openPicker }}
          />
        }
      />
      <CollabPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(collab) => setSheet({ isOpen: true, collab })}
      />
      {sheet && (
        <ListingAlertSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon with the header's button.
  deleteButton: { marginRight: -6 },
});
