import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Tabs } from '@/components/ui/Tabs';
import {
  BrandResults,
  CollabResults,
  ListingResults,
  PostResults,
  UserResults,
} from '@/features/search/SearchResults';
import { SearchSuggestions } from '@/features/search/SearchSuggestions';
import { useIsTyping } from '@/features/search/useIsTyping';
import { useRecentSearches } from '@/features/search/useRecentSearches';
import { useSearchText } from '@/lib/useSearchText';

const TABS = [
  { name: 'collabs', Results: CollabResults },
  { name: 'brands', Results: BrandResults },
  { name: 'posts', Results: PostResults },
  { name: 'listings', Results: ListingResults },
  { name: 'users', Results: UserResults },
] as const;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation('search');
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const { name, Results } = TABS.find((item) => item.name === tab) ?? TABS[0];
  const { text, setText, searchQuery } = useSearchText();
  const isTyping = useIsTyping(text, searchQuery);
  const { addSearch } = useRecentSearches();

  // The screen loses focus when a result opens, which makes the text a search worth keeping.
  const isFocused = useIsFocused();
  const addCurrentSearch = useEffectEvent(() => addSearch(text));
  useEffect(() => {
    if (!isFocused) addCurrentSearch();
  }, [isFocused]);

  function selectSuggestion(query: string): void {
    Keyboard.dismiss();
    setText(query);
    addSearch(query);
  }

  const searchField = (
    <SearchField
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => addSearch(text)}
      placeholder={t('placeholder')}
      autoFocus
    />
  );

  return (
    <Screen title={searchField}>
      {searchQuery === undefined ? (
        <SearchSuggestions onSelect={selectSuggestion} />
      ) : (
        <>
          <Tabs
            options={TABS.map((item) => ({ value: item.name, label: t(`tabs.${item.name}`) }))}
            value={name}
            onChange={(value) => router.setParams({ tab: value })}
            hasGutters
          />
          <Results query={searchQuery} isTyping={isTyping} />
        </>
      )}
    </Screen>
  );
}
