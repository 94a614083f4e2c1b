import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Rail } from '@/components/ui/Rail';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/components/ui/Toast';
import { useCategoryOptions } from '@/features/collabs/categories';
import { CollabTile } from '@/features/collabs/CollabTile';
import { useCollabList } from '@/features/collabs/queries';
import { useRecentSearches } from '@/features/search/useRecentSearches';
import { spacing } from '@/theme/tokens';

const RAIL_LENGTH = 8;

interface SuggestionsProps {
  onSelect: (query: string) => void;
}

/** What Search shows while its field is blank. */
export function SearchSuggestions({ onSelect }: SuggestionsProps): ReactElement {
  const { t } = useTranslation('search');
  const categoryNames = useCategoryOptions().map(({ label }) => label);
  const collabs = useCollabList().items.slice(0, RAIL_LENGTH);
  return (
    <ScreenScroll>
      <RecentSearchesSection onSelect={onSelect} />
      {categoryNames.length > 0 && (
        <Section title={t('categories')}>
          <ChipRow>
            {categoryNames.map((name) => (
              <Chip key={name} label={name} onPress={() => onSelect(name)} />
            ))}
          </ChipRow>
        </Section>
      )}
      {collabs.length > 0 && (
        <Section title={t('newCollabs')}>
          <Rail>
            {collabs.map((collab) => (
              <CollabTile key={collab.id} collab={collab} />
            ))}
          </Rail>
        </Section>
      )}
    </ScreenScroll>
  );
}

function RecentSearchesSection({ onSelect }: SuggestionsProps): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { searches, removeSearch, replaceSearches } = useRecentSearches();

  function clearSearches(): void {
    replaceSearches([]);
    showToast({
      message: t('recent.cleared'),
      action: { label: t('common:actions.undo'), onPress: () => replaceSearches(searches) },
    });
  }

  if (searches.length === 0) {
    return (
      <View style={styles.emptySection}>
        <Section title={t('recent.title')}>
          <Text tone="secondary">{t('recent.empty')}</Text>
        </Section>
      </View>
    );
  }
  return (
    <Section
      title={t('recent.title')}
      trailing={<TextLink label={t('recent.clear')} onPress={clearSearches} />}
    >
      <View style={styles.searches}>
        {searches.map(({ query }) => (
          <ListRow
            key={query}
            title={query}
            icon={Clock}
            onPress={() => onSelect(query)}
            action={
              <IconButton
                icon={X}
                label={t('recent.remove', { query })}
                size="small"
                tone="secondary"
                onPress={() => removeSearch(query)}
                style={styles.removeButton}
              />
            }
            isCompact
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Keeps the title where it is beside the taller Clear link.
  emptySection: { paddingTop: 10 },
  // The touch targets of the Clear link and of the first row already separate them.
  searches: { marginTop: -spacing.cardGap },
  removeButton: { marginRight: -spacing.md },
});
