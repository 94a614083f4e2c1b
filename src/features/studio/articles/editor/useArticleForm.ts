import { useEffect, useEffectEvent } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { updateArticle } from '@/api/generated/sdk.gen';
import type { Article, NewArticle } from '@/api/generated/types.gen';
import { createResolver } from '@/components/form/createResolver';
import { useDiscardWarning } from '@/components/form/useDiscardWarning';
import { useFormDraft } from '@/components/form/useFormDraft';
import { usePhotoUploader } from '@/components/photos/uploads';
import {
  articleSchema,
  buildArticleBody,
  buildArticleValues,
  type ArticleForm,
  type ArticleValues,
} from '@/features/studio/articles/editor/articleForm';
import {
  clearPendingCreate,
  createDraft,
  recoverDraft,
} from '@/features/studio/articles/editor/draftCreation';
import { useArticleEffects } from '@/features/studio/articles/queries';
import { isVersionConflict } from '@/features/studio/shared/ConflictPanel';
import { getDraftKey } from '@/query/draftStorage';
import { useIsOnline } from '@/query/online';
import { parseStoredJson, type UserStorage } from '@/query/userStorage';
import { useUserStorage } from '@/query/useStoredValue';
import { useWriteMutation, type WriteMutation } from '@/query/useWriteMutation';

const AUTOSAVE_DELAY_MS = 1000;
const NEW_ARTICLE_DRAFT_NAME = 'new-article';
const NEW_ARTICLE_DRAFT_KEY = getDraftKey(NEW_ARTICLE_DRAFT_NAME);

export interface ArticleFormState {
  form: ArticleForm;
  /** Saves the form's current values. */
  saveMutation: WriteMutation<Article>;
  /** False for a scheduled or published article, whose edits members would see. */
  hasAutosave: boolean;
}

/** The form of `article`, or of a new one. Input that the server lacks is stored on the device. */
export function useArticleForm(article: Article | null): ArticleFormState {
  const form = useForm<ArticleValues>({
    resolver: createResolver(articleSchema),
    defaultValues: buildArticleValues(article),
    mode: 'onChange',
  });
  const { isDirty } = useFormState({ control: form.control });
  const base = useWatch({ control: form.control, name: 'base' });
  const isOnline = useIsOnline();
  const storage = useUserStorage();
  const saveMutation = useSaveMutation(form);
  const hasAutosave = !base || base.status === 'draft';
  const wasCreated = !article && !!base;
  const draftName = base ? `article-${base.id}` : NEW_ARTICLE_DRAFT_NAME;

  useFormDraft(form, draftName);
  useEffect(() => {
    if (wasCreated) renameNewArticleDraft(storage, draftName);
  }, [storage, wasCreated, draftName]);
  useEffect(() => {
    // Without its input, a pending create belongs to an abandoned article.
    if (!article && !storage.getItem(NEW_ARTICLE_DRAFT_KEY)) clearPendingCreate(storage);
  }, [storage, article]);
  useDiscardWarning(isDirty, () => {
    form.reset();
    if (!base) clearPendingCreate(storage);
  });
  useAutosave(form, hasAutosave && isOnline && !isVersionConflict(saveMutation.error), () => {
    if (isDirty && v.is(articleSchema, form.getValues())) saveMutation.mutate();
  });

  return { form, saveMutation, hasAutosave };
}

/** Moves the stored input that the first save did not include to `draftName`. */
function renameNewArticleDraft(storage: UserStorage, draftName: string): void {
  const json = storage.getItem(NEW_ARTICLE_DRAFT_KEY);
  if (json) storage.setItem(getDraftKey(draftName), json);
  storage.removeItem(NEW_ARTICLE_DRAFT_KEY);
}

/** Links the stored input to `base`. The form cannot, if its screen closed during the save. */
function storeNewArticleBase(storage: UserStorage, base: Article): void {
  const values = parseStoredJson<ArticleValues>(storage.getItem(NEW_ARTICLE_DRAFT_KEY));
  if (values) storage.setItem(NEW_ARTICLE_DRAFT_KEY, JSON.stringify({ ...values, base }));
}

async function saveChanges({ id, version }: Article, body: NewArticle): Promise<Article> {
  return (await updateArticle({ path: { id }, body: { ...body, version } })).data;
}

function useSaveMutation(form: ArticleForm): WriteMutation<Article> {
  const { uploadPhoto } = usePhotoUploader();
  const storage = useUserStorage();

  async function saveNewArticle(body: NewArticle): Promise<Article> {
    const draft = await recoverDraft(storage);
    if (!draft) return createDraft(storage, body);
    form.setValue('base', draft);
    return saveChanges(draft, body);
  }

  return useWriteMutation({
    ...useArticleEffects(),
    showsError: false,
    // Saves run one at a time, so each sends the version that the previous one returned.
    scope: { id: 'save-article' },
    mutationFn: async () => {
      const values = structuredClone(form.getValues());
      const { base } = values;
      const body = await buildArticleBody(values, uploadPhoto);
      const article = base ? await saveChanges(base, body) : await saveNewArticle(body);
      if (!base) storeNewArticleBase(storage, article);
      form.setValue('base', article);
      // Text typed during the request differs from these defaults, so it keeps the form dirty.
      form.resetDefaultValues({ ...values, base: article });
      return article;
    },
  });
}

/** Calls `onSave` once `form` has been unchanged for `AUTOSAVE_DELAY_MS`. */
function useAutosave({ subscribe }: ArticleForm, isEnabled: boolean, onSave: () => void): void {
  const handleTimeout = useEffectEvent(onSave);
  useEffect(() => {
    if (!isEnabled) return;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => handleTimeout(), AUTOSAVE_DELAY_MS);
    }
    restartTimeout();
    const unsubscribe = subscribe({ formState: { values: true }, callback: restartTimeout });
    return (): void => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [isEnabled, subscribe]);
}
