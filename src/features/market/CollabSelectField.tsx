import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';

import type { CollabSummary } from '@/api/generated/types.gen';
import { Avatar } from '@/components/ui/Avatar';
import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { CollabPickerSheet } from '@/features/collabs/CollabPickerSheet';

interface CollabSelectFieldProps extends FieldProps {
  placeholder: string;
  collab: CollabSummary | null;
  onChange: (collab: CollabSummary | null) => void;
}

export function CollabSelectField({
  collab,
  onChange,
  ...fieldProps
}: CollabSelectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={collab?.title}
        icon={collab ? undefined : Search}
        leading={collab && <Avatar photo={collab.images[0]} name={collab.title} size={32} />}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <CollabPickerSheet isOpen={isOpen} onClose={() => setIsOpen(false)} onSelect={onChange} />
    </>
  );
}
