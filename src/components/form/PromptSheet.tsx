import { useEffect, useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import * as v from 'valibot';

import { FormTextField } from '@/components/form/FormTextField';
import { createTextSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { getDiscardWarningProps } from '@/components/form/useDiscardWarning';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { TextFieldProps } from '@/components/ui/TextField';

export interface Prompt {
  title: string;
  /** The consequence of submitting. */
  message: string;
  field: Pick<TextFieldProps, 'label' | 'placeholder' | 'multiline' | 'isOptional' | 'autoCorrect'>;
  textLimits: { minLength: number; maxLength: number };
  initialText?: string;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (text: string) => Promise<unknown>;
}

interface PromptSheetProps {
  /** Null closes the sheet. */
  prompt: Prompt | null;
  onClose: () => void;
}

/** Asks for the one text that an action needs, such as a reason. */
export function PromptSheet({ prompt, onClose }: PromptSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);

  return (
    <Sheet
      isOpen={prompt !== null}
      {...getDiscardWarningProps(isDirty, onClose)}
      title={prompt?.title ?? ''}
    >
      {prompt && <PromptForm prompt={prompt} onDirtyChange={setIsDirty} onSuccess={onClose} />}
    </Sheet>
  );
}

interface PromptFormProps {
  prompt: Prompt;
  onDirtyChange: (isDirty: boolean) => void;
  onSuccess: () => void;
}

function PromptForm({ prompt, onDirtyChange, onSuccess }: PromptFormProps): ReactElement {
  const form = useAppForm({
    schema: v.object({ text: createTextSchema(prompt.textLimits) }),
    defaultValues: { text: prompt.initialText ?? '' },
    warnsBeforeDiscard: false,
    onSubmit: ({ text }) => prompt.onSubmit(text),
    onSuccess,
  });
  const { isDirty } = useFormState({ control: form.control });
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  return (
    <>
      <Text tone="secondary">{prompt.message}</Text>
      <FormTextField
        control={form.control}
        name="text"
        maxCharacters={prompt.textLimits.maxLength}
        {...prompt.field}
      />
      <SubmitButton
        form={form}
        label={prompt.submitLabel}
        variant={prompt.isDestructive ? 'danger' : 'primary'}
      />
    </>
  );
}
