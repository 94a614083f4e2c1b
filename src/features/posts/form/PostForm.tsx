import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { limits } from '@/api/generated/limits.gen';
import type { CollabSummary, NewPost, Post } from '@/api/generated/types.gen';
import { FormPhotos } from '@/components/form/FormPhotos';
import { FormTextField } from '@/components/form/FormTextField';
import {
  createPhotosSchema,
  createTextSchema,
  createUncheckedSchema,
} from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { usePhotoUploader } from '@/components/photos/uploads';
import { FormScreen } from '@/components/ui/FormScreen';
import { TaggedCollabsField } from '@/features/posts/form/TaggedCollabsField';

/** The fields have the request's names, so that the server's field errors appear beside them. */
const postSchema = v.object({
  photoUrls: createPhotosSchema(limits.NewPost.photoUrls),
  caption: createTextSchema(limits.NewPost.caption),
  taggedCollabIds: v.array(
    v.pipe(
      createUncheckedSchema<CollabSummary>(),
      v.transform((collab) => collab.id),
    ),
  ),
});

interface PostFormProps {
  title: string;
  submitLabel: string;
  defaultValues: v.InferInput<typeof postSchema>;
  draftName: string;
  onSubmit: (body: NewPost) => Promise<Post>;
  onSuccess: (post: Post) => void;
}

export function PostForm({
  title,
  submitLabel,
  onSubmit,
  ...formOptions
}: PostFormProps): ReactElement {
  const { t } = useTranslation('posts');
  const { uploadPhotos } = usePhotoUploader();
  const form = useAppForm({
    ...formOptions,
    schema: postSchema,
    onSubmit: async (values) =>
      onSubmit({ ...values, photoUrls: await uploadPhotos(values.photoUrls) }),
  });
  return (
    <FormScreen title={title} footer={<SubmitButton form={form} label={submitLabel} />}>
      <FormPhotos
        control={form.control}
        name="photoUrls"
        label={t('form.photos')}
        hint={t('form.photosHint')}
        maxCount={limits.NewPost.photoUrls.maxItems}
      />
      <FormTextField
        control={form.control}
        name="caption"
        label={t('form.caption')}
        placeholder={t('form.captionPlaceholder')}
        maxCharacters={limits.NewPost.caption.maxLength}
        multiline
        isOptional
      />
      <TaggedCollabsField control={form.control} name="taggedCollabIds" />
    </FormScreen>
  );
}
