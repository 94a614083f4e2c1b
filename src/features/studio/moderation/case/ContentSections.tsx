import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ModerationCase } from '@/api/generated/types.gen';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { ContentCard } from '@/features/studio/moderation/case/ContentCard';
import { ContextSection } from '@/features/studio/moderation/case/ContextSection';
import { CaseBadges } from '@/features/studio/moderation/CaseBadges';
import { hasPrivateImages } from '@/features/studio/moderation/caseSelectors';
import { spacing } from '@/theme/tokens';

/** The reported copy, its context and its other versions. */
export function ContentSections({
  moderationCase,
}: {
  moderationCase: ModerationCase;
}): ReactElement {
  const { t } = useTranslation('moderator', { keyPrefix: 'case' });
  const { content, editedContent, earlierContents } = moderationCase;
  const isPrivate = hasPrivateImages(moderationCase);
  return (
    <>
      <View style={styles.overview}>
        <CaseBadges summary={moderationCase} />
        {content ? (
          <ContentCard content={content} hasPrivateImages={isPrivate} />
        ) : (
          <Notice message={t('noCopy')} />
        )}
      </View>
      <ContextSection summary={moderationCase} />
      {editedContent && (
        <Section title={t('editedContent')}>
          <ContentCard content={editedContent} hasPrivateImages={isPrivate} />
        </Section>
      )}
      {earlierContents.length > 0 && (
        <Section title={t('earlierContents')}>
          {earlierContents.map((earlierContent, index) => (
            <ContentCard key={index} content={earlierContent} hasPrivateImages={isPrivate} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
});
