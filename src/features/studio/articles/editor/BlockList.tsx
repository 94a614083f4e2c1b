import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import type { MenuAction } from '@/components/ui/ActionMenu';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { confirmAction } from '@/components/ui/Confirmation';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { MenuButton } from '@/components/ui/MenuButton';
import { Text } from '@/components/ui/Text';
import { isBlockBlank, type ArticleForm } from '@/features/studio/articles/editor/articleForm';
import { BlockFields, type BlockFieldsProps } from '@/features/studio/articles/editor/BlockFields';
import { BLANK_BLOCKS, BLOCK_ICONS } from '@/features/studio/articles/editor/blockTypes';
import { MoveButtons } from '@/features/studio/shared/MoveButtons';
import { spacing } from '@/theme/tokens';

const MAX_BLOCK_COUNT = limits.NewArticle.blocks.maxItems;

export function BlockList({ form: { control, getValues } }: { form: ArticleForm }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.blocks' });
  const { fields, append, insert, move, remove } = useFieldArray({ control, name: 'blocks' });
  const isFull = fields.length >= MAX_BLOCK_COUNT;

  function confirmDeletion(): Promise<boolean> {
    return confirmAction({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('delete.label'),
      isDestructive: true,
    });
  }

  async function deleteBlock(index: number): Promise<void> {
    if (isBlockBlank(getValues(`blocks.${index}`)) || (await confirmDeletion())) remove(index);
  }

  function listBlockActions(index: number): MenuAction[] {
    const insertActions = BLANK_BLOCKS.map((block) => ({
      label: t(`insertBelow.${block.type}`),
      icon: BLOCK_ICONS[block.type],
      disabled: isFull,
      onPress: (): void => insert(index + 1, block),
    }));
    const deleteAction = {
      label: t('delete.label'),
      icon: Trash,
      isDestructive: true,
      onPress: (): Promise<void> => deleteBlock(index),
    };
    return [...insertActions, deleteAction];
  }

  return (
    <View style={styles.list}>
      {fields.map(({ id, type }, index) => {
        const name = t('name', { position: index + 1 });
        return (
          <BlockCard key={id} control={control} type={type} index={index}>
            <MoveButtons
              name={name}
              index={index}
              itemCount={fields.length}
              onMove={(targetIndex) => move(index, targetIndex)}
            />
            <MenuButton
              label={t('options', { name })}
              size="small"
              actions={listBlockActions(index)}
            />
          </BlockCard>
        );
      })}
      <Field
        label={t('add')}
        counter={{ count: fields.length, max: MAX_BLOCK_COUNT }}
        style={styles.addField}
      >
        <ChipRow>
          {BLANK_BLOCKS.map((block) => (
            <Chip
              key={block.type}
              label={t(`types.${block.type}`)}
              aria-label={t('addType', { type: t(`types.${block.type}`) })}
              icon={BLOCK_ICONS[block.type]}
              variant="tonal"
              disabled={isFull}
              onPress={() => append(block)}
            />
          ))}
        </ChipRow>
      </Field>
    </View>
  );
}

/** `children` are the buttons in the card's header. */
function BlockCard({
  children,
  ...block
}: BlockFieldsProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.blocks.types' });
  return (
    <Card style={styles.card}>
      <View style={styles.cardHeader}>
        <Icon icon={BLOCK_ICONS[block.type]} size={16} tone="secondary" />
        <Text variant="overline" tone="secondary" style={styles.typeName}>
          {t(block.type)}
        </Text>
        {children}
      </View>
      <BlockFields {...block} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
  addField: { marginTop: spacing.sm },
  card: { gap: spacing.xxs, paddingVertical: spacing.xs },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -spacing.sm },
  typeName: { flex: 1 },
});
