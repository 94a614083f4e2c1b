import { millisecondsInMinute } from 'date-fns/constants';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import type { PicksItemStatus, PicksSectionKind } from '@/api/generated/types.gen';
import { useServerTime } from '@/api/serverClock';
import { FormDateTimeField } from '@/components/form/FormDateTimeField';
import { FormImage } from '@/components/form/FormImage';
import { FormTextField } from '@/components/form/FormTextField';
import { parseIfValid } from '@/components/form/schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { getDiscountedPrice } from '@/features/picks/labels';
import {
  discountSchema,
  type ItemValues,
  type SectionControl,
} from '@/features/studio/picks/editor/sectionForm';
import { MoveButtons } from '@/features/studio/shared/MoveButtons';
import { useFormat } from '@/components/useFormat';
import { spacing } from '@/theme/tokens';

const STATUS_TONES = {
  live: 'success',
  scheduled: 'warning',
  expired: 'neutral',
  unavailable: 'danger',
} as const;

interface ItemFieldsProps {
  control: SectionControl;
  kind: PicksSectionKind;
  index: number;
}

interface ItemCardProps extends ItemFieldsProps {
  itemCount: number;
  isInitiallyExpanded: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

function useItemStatus({ target, startsAt, endsAt }: ItemValues): PicksItemStatus {
  const now = useServerTime(millisecondsInMinute);
  if (!target.isAvailable) return 'unavailable';
  if (endsAt && Date.parse(endsAt) <= now) return 'expired';
  return startsAt && Date.parse(startsAt) > now ? 'scheduled' : 'live';
}

function useItemSummary(kind: PicksSectionKind, { target, discountPct }: ItemValues): string {
  const { t } = useTranslation('studio', { keyPrefix: 'picks.items' });
  const { formatWon } = useFormat();
  if (kind === 'banner') return t('opens', { title: target.title });
  if (!target.priceKrw) return t('noPrice');
  const discount = parseIfValid(discountSchema, discountPct);
  if (!discount) return formatWon(target.priceKrw);
  return t('discountSummary', {
    discount,
    price: formatWon(getDiscountedPrice(target.priceKrw, discount)),
  });
}

/** One item of a section. Its fields show on a press, and while one of them is invalid. */
export function ItemCard({
  control,
  kind,
  index,
  itemCount,
  isInitiallyExpanded,
  onMove,
  onRemove,
}: ItemCardProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks.items' });
  const item = useWatch({ control, name: `items.${index}` });
  const errors = useFormState({ control }).errors.items?.[index];
  const status = useItemStatus(item);
  const summary = useItemSummary(kind, item);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (errors && !isExpanded) setIsExpanded(true);
  const name = item.title || item.target.title;
  const targetError = (errors?.collabId ?? errors?.eventId ?? errors?.articleId)?.message;

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={summary}
        leading={<Thumbnail photo={item.target.image} />}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} tone="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
        isCompact
      />
      {!!targetError && <Notice tone="danger" message={targetError} />}
      {isExpanded && <ItemFields control={control} kind={kind} index={index} />}
      <View style={styles.toolbar}>
        <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} style={styles.status} />
        <IconButton
          icon={Trash}
          label={t('remove', { name })}
          size="small"
          tone="secondary"
          onPress={onRemove}
        />
        <MoveButtons name={name} index={index} itemCount={itemCount} onMove={onMove} />
      </View>
    </Card>
  );
}

function ItemFields({ control, kind, index }: ItemFieldsProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'picks.items' });
  return (
    <View style={styles.fields}>
      {kind === 'banner' && (
        <>
          <FormImage
            control={control}
            name={`items.${index}.image`}
            label={t('image')}
            hint={t('imageHint')}
            shape="cover"
            isOptional
          />
          {(['title', 'subtitle'] as const).map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={`items.${index}.${name}`}
              label={t(name)}
              maxCharacters={limits.NewPicksItem[name].maxLength}
              isOptional
            />
          ))}
        </>
      )}
      {kind === 'discount' && (
        <FormTextField
          control={control}
          name={`items.${index}.discountPct`}
          label={t('discount')}
          inputMode="numeric"
          trailing={<Text variant="bodyStrong">%</Text>}
        />
      )}
      <FormDateTimeField
        control={control}
        name={`items.${index}.startsAt`}
        label={t('startsAt')}
        isOptional
      />
      <FormDateTimeField
        control={control}
        name={`items.${index}.endsAt`}
        label={t('endsAt')}
        isOptional
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  fields: { gap: spacing.lg, paddingVertical: spacing.md },
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
});
