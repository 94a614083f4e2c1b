import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddPhotoButton } from '@/components/photos/AddPhotoButton';
import type { FormPhoto } from '@/components/photos/formPhoto';
import { FormPhotoView } from '@/components/photos/FormPhotoView';
import { usePhotoSelection } from '@/components/photos/usePhotoSelection';
import { Icon } from '@/components/ui/Icon';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/tokens';

/** `avatar` also suits a logo. */
export type PhotoShape = 'avatar' | 'cover' | 'square';

interface SinglePhotoPickerProps {
  /** What the photo is for, as part of the accessible name. */
  label: string;
  shape: PhotoShape;
  photo: FormPhoto | null;
  onChange: (photo: FormPhoto | null) => void;
}

export function SinglePhotoPicker({
  label,
  shape,
  photo,
  onChange,
}: SinglePhotoPickerProps): ReactElement {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { isImporting, showSourceMenu } = usePhotoSelection(1, ([selected]) => onChange(selected));

  if (!photo || isImporting) {
    return (
      <AddPhotoButton
        label={`${label}: ${t('addPhoto')}`}
        title={shape === 'avatar' ? undefined : t('addPhoto')}
        isBusy={isImporting}
        onPress={showSourceMenu}
        style={styles[shape]}
      />
    );
  }

  const removeAction = {
    label: t('removePhoto'),
    icon: Trash,
    isDestructive: true,
    onPress: (): void => onChange(null),
  };
  return (
    <View style={styles[shape]}>
      <FormPhotoView
        photo={photo}
        label={`${label}: ${t('changePhoto')}`}
        onPress={() => showSourceMenu([removeAction])}
        style={styles[shape]}
      />
      <View style={styles.editBadge}>
        <Icon icon={Camera} size={16} tone="onAccent" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: { width: 100, height: 100, borderRadius: 30 },
  cover: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card },
  square: { width: '100%', aspectRatio: 1, borderRadius: radii.card },
  editBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 7,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
