import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/form/FormTextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ListingFieldProps } from '@/features/listings/form/listingSchema';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

export function AreaField({ form }: ListingFieldProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { location, openSettings } = useServices();
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();

  async function fillFromLocation(): Promise<void> {
    setFailure(undefined);
    try {
      const result = await location.findDistrict();
      if (result.isDenied) setFailure('denied');
      else form.setValue('area', result.district, { shouldDirty: true, shouldValidate: true });
    } catch {
      setFailure('unavailable');
    }
  }

  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="area"
        label={t('form.area')}
        icon={MapPin}
        placeholder={t('form.areaPlaceholder')}
        hint={t('form.areaHint')}
        isOptional
      />
      <Button
        label={t('form.useLocation')}
        icon={LocateFixed}
        variant="tonal"
        size="small"
        onPress={fillFromLocation}
        style={styles.button}
      />
      {failure === 'denied' && (
        <Notice
          tone="warning"
          message={t('form.locationDenied')}
          action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
        />
      )}
      {failure === 'unavailable' && <Notice tone="warning" message={t('form.locationFailed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  button: { alignSelf: 'flex-start' },
});
