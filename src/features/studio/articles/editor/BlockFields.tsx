import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormImage } from '@/components/form/FormImage';
import { ListRow } from '@/components/ui/ListRow';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';
import type { ArticleControl, BlockValues } from '@/features/studio/articles/editor/articleForm';
import { ArticleTextInput } from '@/features/studio/articles/editor/ArticleTextInput';
import { CollabReferenceRow } from '@/features/studio/articles/editor/CollabReferenceRow';

const TEXT_VARIANTS = {
  heading: 'title',
  paragraph: 'prose',
  quote: 'quote',
  tip: 'body',
} as const;

export interface BlockFieldsProps {
  control: ArticleControl;
  type: BlockValues['type'];
  index: number;
}

export function BlockFields({ control, type, index }: BlockFieldsProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.blocks' });

  function renderNoteInput(name: 'caption' | 'attribution'): ReactElement {
    return (
      <ArticleTextInput
        control={control}
        name={`blocks.${index}.${name}`}
        label={t(name)}
        placeholder={t(`placeholders.${name}`)}
        variant="body"
      />
    );
  }

  if (type === 'collab') return <CollabField control={control} index={index} />;
  if (type === 'image') {
    return (
      <>
        <FormImage
          control={control}
          name={`blocks.${index}.image`}
          label={t('types.image')}
          shape="cover"
          isLabelHidden
        />
        {renderNoteInput('caption')}
      </>
    );
  }
  return (
    <>
      <ArticleTextInput
        control={control}
        name={`blocks.${index}.text`}
        label={t(`types.${type}`)}
        placeholder={t(`placeholders.${type}`)}
        variant={TEXT_VARIANTS[type]}
        allowsLineBreaks={type !== 'heading'}
      />
      {type === 'quote' && renderNoteInput('attribution')}
    </>
  );
}

function CollabField({ control, index }: Omit<BlockFieldsProps, 'type'>): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'articles.blocks' });
  const idField = useController({ control, name: `blocks.${index}.collabId` }).field;
  const collabField = useController({ control, name: `blocks.${index}.collab` }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <>
      {idField.value ? (
        <CollabReferenceRow collab={collabField.value} onPress={openPicker} />
      ) : (
        <ListRow title={t('chooseCollab')} icon={Plus} tone="accent" onPress={openPicker} />
      )}
      <CollabPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(collab) => {
          idField.onChange(collab.id);
          collabField.onChange(collab);
        }}
      />
    </>
  );
}
