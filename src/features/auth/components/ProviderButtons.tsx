import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SocialProvider } from '@/api/generated/types.gen';
import { useServerConfigQuery } from '@/api/serverConfig';
import { Button } from '@/components/ui/Button';
import { useSocialSignInMutation } from '@/features/auth/queries';
import { useIsOnline } from '@/query/online';
import { spacing } from '@/theme/tokens';

/** One button for each provider that the server has configured. */
export function ProviderButtons(): ReactElement | null {
  const { t } = useTranslation('auth');
  const isOnline = useIsOnline();
  const providers = useServerConfigQuery().data?.socialProviders ?? [];
  const { mutate, isPending, variables: activeProvider } = useSocialSignInMutation();
  if (providers.length === 0) return null;

  function startSignIn(provider: SocialProvider): void {
    mutate(provider, {
      onSuccess(outcome) {
        if (outcome === 'codeRequired') router.navigate('/verify');
      },
    });
  }

  return (
    <View style={styles.row}>
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="secondary"
          label={t(`providers.${provider}`)}
          aria-label={t('signIn.continueWith', { provider: t(`providers.${provider}`) })}
          isBusy={isPending && provider === activeProvider}
          disabled={isPending || !isOnline}
          onPress={() => startSignIn(provider)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '31%' },
});
