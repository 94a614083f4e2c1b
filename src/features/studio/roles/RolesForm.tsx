import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import type { BrandSummary, Role, UserWithRoles } from '@/api/generated/types.gen';
import { createUncheckedSchema } from '@/components/form/schemas';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useAppForm } from '@/components/form/useAppForm';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { SelectField } from '@/components/ui/SelectField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { BrandPickerSheet } from '@/features/brands/BrandPickerSheet';
import { useSetRolesMutation } from '@/features/studio/roles/queries';
import { UserRolesRow } from '@/features/studio/roles/UserRolesRow';
import { i18n } from '@/i18n/i18n';

const ROLES: Role[] = ['brand_manager', 'editor', 'moderator', 'admin'];

const rolesSchema = v.pipe(
  v.object({
    roles: v.array(v.picklist(ROLES)),
    brandId: createUncheckedSchema<BrandSummary | null>(),
  }),
  v.forward(
    v.check(
      ({ roles, brandId }) => brandId !== null || !roles.includes('brand_manager'),
      () => i18n.t('roles.brandRequired', { ns: 'studio' }),
    ),
    ['brandId'],
  ),
  v.transform(({ roles, brandId: brand }) => ({ roles, brandId: brand?.id ?? null })),
);

type RolesControl = Control<
  v.InferInput<typeof rolesSchema>,
  unknown,
  v.InferOutput<typeof rolesSchema>
>;

interface RolesFormProps {
  user: UserWithRoles;
  onSaved: () => void;
}

export function RolesForm({ user, onSaved }: RolesFormProps): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'roles' });
  const { mutateAsync: setRoles } = useSetRolesMutation();
  const form = useAppForm({
    schema: rolesSchema,
    defaultValues: { roles: user.roles, brandId: user.brand },
    warnsBeforeDiscard: false,
    onSubmit: (body) => setRoles({ path: { id: user.id }, body }),
    onSuccess: onSaved,
  });
  const { value: roles, onChange } = useController({ control: form.control, name: 'roles' }).field;

  return (
    <>
      <UserRolesRow user={user} isCompact />
      <ListGroup>
        {ROLES.map((role) => (
          <SwitchRow
            key={role}
            title={t(`names.${role}`)}
            subtitle={t(`descriptions.${role}`)}
            value={roles.includes(role)}
            onValueChange={(isGranted) =>
              onChange(isGranted ? [...roles, role] : roles.filter((other) => other !== role))
            }
          />
        ))}
      </ListGroup>
      {roles.includes('brand_manager') && <BrandField control={form.control} />}
      <SubmitButton form={form} label={t('save')} />
    </>
  );
}

function BrandField({ control }: { control: RolesControl }): ReactElement {
  const { t } = useTranslation('studio', { keyPrefix: 'roles' });
  const { field, fieldState } = useController({ control, name: 'brandId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const brand = field.value;
  return (
    <>
      <SelectField
        label={t('brand')}
        value={brand?.name}
        leading={brand && <Avatar photo={brand.logo} name={brand.name} size={28} />}
        error={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <BrandPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedIds={brand ? [brand.id] : []}
        onSelect={field.onChange}
      />
    </>
  );
}
