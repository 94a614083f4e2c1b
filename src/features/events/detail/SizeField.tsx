import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '@/api/generated/types.gen';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Field, type FieldProps } from '@/components/ui/Field';

export interface SizeSelectionProps {
  event: EventDetail;
  size: string | undefined;
  onSizeChange: (size: string) => void;
}

export function SizeField({
  event,
  size,
  onSizeChange,
  isLabelHidden,
}: SizeSelectionProps & Pick<FieldProps, 'isLabelHidden'>): ReactElement {
  const { t } = useTranslation('events');
  const options = event.sizes.map((value) => ({ value, label: value }));
  return (
    <Field label={t('entry.yourSize')} hint={t('entry.sizeHint')} isLabelHidden={isLabelHidden}>
      <ChoiceChips
        label={t('entry.yourSize')}
        options={options}
        value={size}
        onChange={onSizeChange}
      />
    </Field>
  );
}
