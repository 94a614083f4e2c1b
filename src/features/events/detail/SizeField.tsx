import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field } from '@/components/ui/Field';
import { joinDetails } from '@/lib/text';

export interface SizeSelectionProps {
  event: EventDetail;
  size: string | undefined;
  onSizeChange: (size: string) => void;
}

interface SizeFieldProps extends SizeSelectionProps {
  /** Wraps the sizes and hides the label. Otherwise one scrolling row stays clear of the footer. */
  isInSheet?: boolean;
}

export function SizeField({
  event,
  size,
  onSizeChange,
  isInSheet = false,
}: SizeFieldProps): ReactElement {
  const { t } = useTranslation('events');
  const options = event.sizes.map((value) => ({ value, label: value }));
  // The selected chip can be scrolled out of view.
  const label = joinDetails(t('entry.yourSize'), size ?? null);
  return (
    <Field label={label} hint={t('entry.sizeHint')} isLabelHidden={isInSheet}>
      <ChoiceChips
        label={t('entry.yourSize')}
        options={options}
        value={size}
        onChange={onSizeChange}
        isScrollable={!isInSheet}
      />
    </Field>
  );
}
