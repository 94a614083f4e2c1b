import { useState, type ReactElement } from 'react';

import type { IconComponent } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { Sheet } from '@/components/ui/Sheet';
import { usePreference, type StoredPreference } from '@/lib/storedPreference';

interface PreferenceRowProps<Value extends string> {
  title: string;
  icon: IconComponent;
  preference: StoredPreference<Value>;
  getLabel: (value: Value) => string;
}

/** Shows a device preference, and changes it in a sheet. */
export function PreferenceRow<Value extends string>({
  title,
  icon,
  preference,
  getLabel,
}: PreferenceRowProps<Value>): ReactElement {
  const currentValue = usePreference(preference);
  const [isOpen, setIsOpen] = useState(false);
  const options = preference.options.map((value) => ({ value, label: getLabel(value) }));

  function selectValue(value: Value): void {
    setIsOpen(false);
    void preference.set(value);
  }

  return (
    <>
      <ListRow
        title={title}
        icon={icon}
        value={getLabel(currentValue)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={title}>
        <RadioGroup label={title} options={options} value={currentValue} onChange={selectValue} />
      </Sheet>
    </>
  );
}
