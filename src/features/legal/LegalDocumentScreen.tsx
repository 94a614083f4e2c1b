import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLegalDocumentOptions } from '@/api/generated/@tanstack/react-query.gen';
import type { LegalDocument, LegalDocumentName, LegalSection } from '@/api/generated/types.gen';
import { QueryView } from '@/components/QueryView';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { ScreenScroll } from '@/components/ui/ScreenScroll';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/features/auth/useGoBack';
import { EmailButton } from '@/features/legal/EmailButton';
import { spacing } from '@/theme/tokens';

const SKELETON_SECTION_COUNT = 5;

export function LegalDocumentScreen(): ReactElement {
  const { t } = useTranslation('legal');
  const params = useLocalSearchParams<{ document: LegalDocumentName }>();
  const query = useQuery(getLegalDocumentOptions({ path: { document: params.document } }));
  const goBack = useGoBack();
  const contactEmail = params.document === 'contact' && query.data?.operatorEmail;

  return (
    <Screen
      title={query.data?.title ?? t(params.document, { defaultValue: '' })}
      onBack={goBack}
      footer={contactEmail && <EmailButton email={contactEmail} />}
    >
      <QueryView query={query} skeleton={<DocumentSkeleton />}>
        {(document) => <DocumentView document={document} />}
      </QueryView>
    </Screen>
  );
}

function DocumentView({ document }: { document: LegalDocument }): ReactElement {
  return (
    <ScreenScroll gap={spacing.md}>
      {document.name !== 'contact' && (
        <Text variant="label" tone="secondary">
          {document.subtitle}
        </Text>
      )}
      <View style={styles.sections}>
        {document.sections.map((section) => (
          <SectionView key={section.heading} section={section} />
        ))}
      </View>
      <Card variant="muted">
        {document.operatorDetails.map(({ label, value }) => (
          <View key={label}>
            <Text variant="label" tone="secondary">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      </Card>
    </ScreenScroll>
  );
}

function SectionView({ section }: { section: LegalSection }): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="heading">
        {section.heading}
      </Text>
      {section.paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="secondary" selectable>
          {paragraph}
        </Text>
      ))}
      {section.listItems.map((listItem) => (
        <View key={listItem} style={styles.listItem}>
          <Text aria-hidden tone="accent">
            •
          </Text>
          <Text tone="secondary" selectable style={styles.listItemText}>
            {listItem}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DocumentSkeleton(): ReactElement {
  return (
    <ScreenScroll gap={spacing.xxl}>
      {Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
        <View key={index} style={styles.section}>
          <Skeleton width="45%" height={22} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      ))}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sectionGap },
  section: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listItemText: { flex: 1 },
});
