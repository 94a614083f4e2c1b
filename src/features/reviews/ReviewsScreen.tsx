import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { ReviewList } from '@/features/reviews/ReviewList';

export function ReviewsScreen(): ReactElement {
  const { t } = useTranslation('reviews');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')}>
      <ReviewList userId={id} />
    </Screen>
  );
}
