import { router, useIsFocused } from 'expo-router';
import Menu from 'lucide-react-native/icons/menu';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TabScreen } from '@/components/ui/TabScreen';
import { TextLink } from '@/components/ui/TextLink';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { ChatsButton } from '@/features/chat/ChatsButton';
import { ListingBrowser } from '@/features/market/browse/ListingBrowser';
import { useMarketLinks } from '@/features/market/useMarketLinks';
import { useSearchText } from '@/lib/useSearchText';

/** Below this window width, at the default text size, the header has no room for the label of the Sell button. */
const MIN_WIDTH_FOR_SELL_LABEL = 360;

export function MarketScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { text, setText, searchQuery } = useSearchText();
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch(): void {
    setIsSearching(false);
    setText('');
  }
  useAndroidBack(useIsFocused() && isSearching, closeSearch);

  const searchHeader = {
    title: (
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('browse.search')}
        maxLength={limits.list_listings.q.maxLength}
        autoFocus
      />
    ),
    actions: <TextLink label={t('common:actions.cancel')} onPress={closeSearch} />,
  };
  const defaultHeader = {
    title: t('title'),
    actions: <MarketActions onSearch={() => setIsSearching(true)} />,
  };

  return (
    <TabScreen {...(isSearching ? searchHeader : defaultHeader)}>
      <ListingBrowser keyword={isSearching ? searchQuery : undefined} />
    </TabScreen>
  );
}

function MarketActions({ onSearch }: { onSearch: () => void }): ReactElement {
  const { t } = useTranslation('market');
  const { width, fontScale } = useWindowDimensions();
  const links = useMarketLinks();
  const sellProps = {
    icon: Plus,
    label: t('sell'),
    onPress: (): void => router.push('/listings/new'),
  };
  return (
    <>
      <IconButton icon={Search} label={t('browse.search')} onPress={onSearch} />
      <ChatsButton />
      <IconButton
        icon={Menu}
        label={t('menu')}
        onPress={() => showActionMenu({ title: t('menu'), actions: links })}
      />
      {width < MIN_WIDTH_FOR_SELL_LABEL * fontScale ? (
        <IconButton {...sellProps} variant="primary" size="small" />
      ) : (
        <Button {...sellProps} size="small" />
      )}
    </>
  );
}
