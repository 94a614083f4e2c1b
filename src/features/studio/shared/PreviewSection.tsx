import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { TextLink } from '@/components/ui/TextLink';
import { radii, spacing } from '@/theme/tokens';

interface PreviewSectionProps {
  onOpenPage: () => void;
  /** The card that members see. */
  children: ReactNode;
}

export function PreviewSection({ onOpenPage, children }: PreviewSectionProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'preview' });
  return (
    <Section
      title={t('title')}
      trailing={<TextLink label={t('openPage')} onPress={onOpenPage} style={styles.link} />}
    >
      {children}
    </Section>
  );
}

/** The loading state of a screen that shows a status and a preview. */
export function PreviewSkeleton({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <ScreenScroll gap={spacing.lg}>
        <Skeleton height={64} radius={radii.card} />
        <Skeleton width="40%" height={22} />
        <Skeleton aspectRatio={1} radius={radii.card} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The touch target overflows the header row instead of making it taller.
  link: { marginVertical: -10 },
});
