import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomOffset } from '@/components/ui/bottomClearance';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Wordmark } from '@/components/ui/Wordmark';
import { EmailForm } from '@/features/auth/components/EmailForm';
import { ProviderButtons } from '@/features/auth/components/ProviderButtons';
import { WelcomeArtwork } from '@/features/auth/components/WelcomeArtwork';
import { openLegalDocument } from '@/features/auth/openLegalDocument';
import { useServices } from '@/services/ServicesContext';
import { ThemeProvider, themes } from '@/theme/ThemeProvider';
import { sizes, spacing } from '@/theme/tokens';

/** Keeps the email field's error and the submit button above the keyboard. */
const CARET_CLEARANCE = sizes.input + sizes.button + spacing.xl;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { SignInAccessory } = useServices();
  const isFocused = useIsFocused();
  const paddingBottom = useBottomOffset();

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.screen}
        contentContainerStyle={styles.content}
      >
        <WelcomeArtwork />
        <View style={[styles.panel, { paddingBottom }]}>
          <Wordmark size="small" />
          <Text role="heading" variant="display" style={styles.headline}>
            {t('signIn.headline')}
          </Text>
          <EmailForm />
          <ProviderButtons />
          {SignInAccessory && <SignInAccessory />}
          <LegalNotice />
        </View>
      </KeyboardAwareScrollView>
    </ThemeProvider>
  );
}

function LegalNotice(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View>
      <Text variant="caption" tone="secondary" align="center">
        {t('signIn.intermediaryNotice')}
      </Text>
      <View style={styles.legalLinks}>
        {(['terms', 'privacy'] as const).map((name) => (
          <TextLink
            key={name}
            role="link"
            tone="secondary"
            label={t(`signIn.${name}`)}
            onPress={() => openLegalDocument(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: themes.dark.colors.background },
  content: { flexGrow: 1 },
  panel: { gap: spacing.md, paddingHorizontal: spacing.xl },
  headline: { marginBottom: spacing.md },
  legalLinks: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
