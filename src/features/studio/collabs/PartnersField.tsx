import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { limits } from '@/api/generated/limits.gen';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { BrandPickerSheet } from '@/features/brands/BrandPickerSheet';
import type { CollabFormControl } from '@/features/studio/collabs/collabForm';
import { useManagedBrand } from '@/features/studio/shared/useManagedBrand';
import { AVATAR_RADIUS_RATIO, spacing } from '@/theme/tokens';

const MAX_PARTNER_COUNT = limits.NewCollab.partnerIds.maxItems;
const LOGO_SIZE = 32;

/** The partners in display order. The manager's own brand cannot be removed. */
export function PartnersField({ control }: { control: CollabFormControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'collabs.form' });
  const ownBrand = useManagedBrand();
  const { field, fieldState } = useController({ control, name: 'partnerIds' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const partners = field.value;

  return (
    <Field
      label={t('partners')}
      hint={t('partnersHint')}
      error={fieldState.error?.message}
      counter={{ count: partners.length, max: MAX_PARTNER_COUNT }}
    >
      <ListGroup>
        {partners.map(({ id, name, logo }) => (
          <ListRow
            key={id}
            title={name}
            leading={<Avatar photo={logo} name={name} size={LOGO_SIZE} />}
            trailing={id === ownBrand.id && <Badge label={t('ownBrand')} />}
            action={
              id !== ownBrand.id && (
                <IconButton
                  icon={X}
                  label={t('removePartner', { name })}
                  size="small"
                  tone="secondary"
                  onPress={() => field.onChange(partners.filter((partner) => partner.id !== id))}
                  style={styles.removeButton}
                />
              )
            }
          />
        ))}
        {partners.length < MAX_PARTNER_COUNT && (
          <ListRow
            title={t('addPartner')}
            leading={
              <IconTile
                icon={Plus}
                size={LOGO_SIZE}
                iconSize={18}
                radius={LOGO_SIZE * AVATAR_RADIUS_RATIO}
              />
            }
            tone="accent"
            trailing={null}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListGroup>
      <BrandPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={partners.map((partner) => partner.id)}
        onSelect={(brand) => field.onChange([...partners, brand])}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -spacing.md },
});
