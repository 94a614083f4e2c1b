import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Brand, Collab, ListEventsData } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { EventRow } from '@/features/events/cards/EventRow';
import { useEventList } from '@/features/events/queries';
import { spacing } from '@/theme/tokens';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 10;

export function CollabEventsSection({ collab }: { collab: Collab }): ReactElement {
  return <LinkedEventsSection filter={{ collabId: collab.id }} />;
}

export function BrandEventsSection({ brand }: { brand: Brand }): ReactElement {
  return <LinkedEventsSection filter={{ brandId: brand.id }} />;
}

/** Open events first, then the others by their latest end. */
function LinkedEventsSection({ filter }: { filter: ListEventsData['query'] }): ReactElement | null {
  const { t } = useTranslation('events');
  const { items, query, loadNextPage } = useEventList(filter);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  const events = [
    ...items.filter((event) => event.state === 'open').reverse(),
    ...items.filter((event) => event.state !== 'open'),
  ];

  async function showMoreRows(): Promise<void> {
    const nextRowCount = rowCount + ROW_COUNT_INCREMENT;
    setRowCount(nextRowCount);
    if (nextRowCount > events.length) await loadNextPage();
  }

  return (
    <Section title={t('title')}>
      <View style={styles.rows}>
        {events.slice(0, rowCount).map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </View>
      {(events.length > rowCount || query.hasNextPage) && (
        <Button
          label={t('collab.showMore')}
          variant="secondary"
          size="small"
          onPress={showMoreRows}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
