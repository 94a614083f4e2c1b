import Ban from 'lucide-react-native/icons/ban';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaginatedList } from '@/components/PaginatedList';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StateView } from '@/components/ui/StateView';
import { Tabs } from '@/components/ui/Tabs';
import { BlockRow } from '@/features/blocks/BlockRow';
import { ChatPartnerRow } from '@/features/blocks/ChatPartnerRow';
import { useBlockList, useChatPartnerList } from '@/features/blocks/queries';
import { spacing } from '@/theme/tokens';

const TAB_NAMES = ['blocked', 'partners'] as const;

export function BlocksScreen(): ReactElement {
  const { t } = useTranslation('blocks');
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('blocked');
  const options = TAB_NAMES.map((value) => ({ value, label: t(`${value}.tab`) }));
  return (
    <Screen title={t('title')}>
      <Tabs options={options} value={tabName} onChange={setTabName} hasGutters />
      {tabName === 'blocked' ? <BlockList /> : <ChatPartnerList />}
    </Screen>
  );
}

function BlockList(): ReactElement {
  const { t } = useTranslation('blocks', { keyPrefix: 'blocked' });
  const list = useBlockList();
  return (
    <PaginatedList
      list={list}
      getKey={(block) => block.userId}
      renderItem={(block) => <BlockRow key={block.userId} block={block} />}
      header={list.items.length > 0 && <Notice message={t('hint')} style={styles.hint} />}
      empty={
        <StateView kind="empty" icon={Ban} title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}

function ChatPartnerList(): ReactElement {
  const { t } = useTranslation('blocks', { keyPrefix: 'partners' });
  const list = useChatPartnerList();
  return (
    <PaginatedList
      list={list}
      getKey={(partner) => partner.user.id}
      renderItem={(partner) => <ChatPartnerRow partner={partner} />}
      header={list.items.length > 0 && <Notice message={t('hint')} style={styles.hint} />}
      empty={
        <StateView kind="empty" icon={MessageCircle} title={t('emptyTitle')} message={t('hint')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
