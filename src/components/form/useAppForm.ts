import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';

import { toApiError, type ApiError } from '@/api/errors';
import { createResolver } from '@/components/form/createResolver';
import { useDiscardWarning } from '@/components/form/useDiscardWarning';
import { useFormDraft } from '@/components/form/useFormDraft';
import { showToast } from '@/components/ui/Toast';

export interface AppFormOptions<Input, Output, Result> {
  schema: v.GenericSchema<Input, Output>;
  defaultValues: NoInfer<Input>;
  /** Saves the input on the device under this name until it is submitted or discarded. */
  draftName?: string;
  /** False lets the screen close without asking, and is required inside a Sheet. */
  warnsBeforeDiscard?: boolean;
  onSubmit: (values: Output) => Promise<Result>;
  /** Runs once the discard warning is off, so it can navigate. */
  onSuccess?: (result: Result) => void;
  /** Handles a failure that belongs to no field. By default its message is shown in a toast. */
  onError?: (error: ApiError) => void;
}

export type AppForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  submit: () => Promise<void>;
};

function showErrorToast({ message }: ApiError): void {
  showToast({ message, tone: 'danger' });
}

/** Shows each of the server's `fieldErrors` beside its field. Returns whether any field matched. */
function applyFieldErrors<Input extends FieldValues>(
  form: Pick<UseFormReturn<Input>, 'getValues' | 'setError'>,
  fieldErrors: Record<string, string>,
): boolean {
  let hasMatch = false;
  for (const [path, message] of Object.entries(fieldErrors)) {
    // The error of an array element, such as `imageUrls.2`, belongs to the array's field.
    const name = path.replace(/\.\d+$/, '') as FieldPath<Input>;
    if (form.getValues(name) === undefined) continue;
    form.setError(name, { message }, { shouldFocus: !hasMatch });
    hasMatch = true;
  }
  return hasMatch;
}

/** A react-hook-form form with validation, server errors, the discard warning and a draft. */
export function useAppForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  draftName,
  warnsBeforeDiscard = true,
  onSubmit,
  onSuccess,
  onError = showErrorToast,
}: AppFormOptions<Input, Output, Result>): AppForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: createResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [success, setSuccess] = useState<{ result: Result } | null>(null);
  useFormDraft(form, draftName);
  useDiscardWarning(warnsBeforeDiscard && isDirty, draftName ? () => form.reset() : undefined);

  const handleSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) handleSuccess(success.result);
  }, [success]);

  async function submitValues(values: Output): Promise<void> {
    try {
      const result = await onSubmit(values);
      form.reset(form.getValues());
      setSuccess({ result });
    } catch (error) {
      const apiError = toApiError(error);
      if (!applyFieldErrors(form, apiError.fieldErrors)) onError(apiError);
    }
  }

  async function submit(): Promise<void> {
    if (!isSubmitting) await form.handleSubmit(submitValues)();
  }

  return { ...form, submit };
}
