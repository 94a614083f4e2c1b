import { useEffectEvent, useLayoutEffect } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppForm, type AppForm, type AppFormOptions } from '@/components/form/useAppForm';

/** `useAppForm` for the component that renders a Sheet. Each opening restores `defaultValues`. */
export function useSheetForm<Input extends FieldValues, Output, Result>(
  isOpen: boolean,
  options: Omit<AppFormOptions<Input, Output, Result>, 'draftName' | 'warnsBeforeDiscard'>,
): AppForm<Input, Output> {
  const form = useAppForm({ ...options, warnsBeforeDiscard: false });
  const restoreDefaults = useEffectEvent(() => form.reset(options.defaultValues));
  useLayoutEffect(() => {
    if (isOpen) restoreDefaults();
  }, [isOpen]);
  return form;
}
