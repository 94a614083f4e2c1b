import Constants from 'expo-constants';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { useCurrentUser } from '@/features/auth/SessionProvider';
import { LegalDocumentRow } from '@/features/legal/LegalDocumentRow';
import { DeleteAccountRow } from '@/features/privacy/DeleteAccountRow';
import { ExportDataRow } from '@/features/privacy/ExportDataRow';
import { PreferenceRow } from '@/features/settings/PreferenceRow';
import { SignOutRow } from '@/features/settings/SignOutRow';
import { languagePreference } from '@/i18n/i18n';
import { themePreference } from '@/theme/ThemeProvider';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'blocks']);
  const { email } = useCurrentUser();
  return (
    <Screen title={t('title')}>
      <ScreenScroll>
        <ListGroup title={t('groups.preferences')}>
          <ListRow
            title={t('notifications')}
            icon={Bell}
            onPress={() => router.push('/settings/notifications')}
          />
          <PreferenceRow
            title={t('language.title')}
            icon={Globe}
            preference={languagePreference}
            getLabel={(value) => t(`language.${value}`)}
          />
          <PreferenceRow
            title={t('appearance.title')}
            icon={Moon}
            preference={themePreference}
            getLabel={(value) => t(`appearance.${value}`)}
          />
        </ListGroup>
        <ListGroup title={t('groups.privacy')}>
          <ListRow
            title={t('blocks:title')}
            icon={Ban}
            onPress={() => router.push('/settings/blocks')}
          />
          <ExportDataRow />
        </ListGroup>
        <ListGroup title={t('groups.about')}>
          <LegalDocumentRow name="contact" />
          <LegalDocumentRow name="community" />
          <LegalDocumentRow name="reviews" />
          <LegalDocumentRow name="terms" />
          <LegalDocumentRow name="privacy" />
          <ListRow title={t('version')} icon={Info} value={Constants.expoConfig?.version} />
        </ListGroup>
        <ListGroup title={t('groups.account')}>
          {email && <ListRow title={t('email')} subtitle={email} icon={Mail} />}
          <DeleteAccountRow />
          <SignOutRow />
        </ListGroup>
      </ScreenScroll>
    </Screen>
  );
}
