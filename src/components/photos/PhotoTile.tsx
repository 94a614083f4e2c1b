import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FormPhoto } from '@/components/photos/formPhoto';
import { FormPhotoView } from '@/components/photos/FormPhotoView';
import { useHasFailedUpload } from '@/components/photos/uploads';
import { showActionMenu } from '@/components/ui/ActionMenu';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/tokens';

interface PhotoTileProps {
  photo: FormPhoto;
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

/** One photo of PhotoPicker. Its menu reorders and removes without dragging or a small target. */
export function PhotoTile({
  photo,
  index,
  photoCount,
  onMove,
  onRemove,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const hasFailedUpload = useHasFailedUpload([photo]);
  const position = index + 1;
  const label = t('common:photoPosition', { position, total: photoCount });

  function showMenu(): void {
    const moveActions = [
      { label: t('makeCover'), icon: Star, targetIndex: 0 },
      { label: t('moveEarlier'), icon: ArrowLeft, targetIndex: Math.max(index - 1, 0) },
      { label: t('moveLater'), icon: ArrowRight, targetIndex: Math.min(index + 1, photoCount - 1) },
    ]
      .filter(({ targetIndex }) => targetIndex !== index)
      .map(({ targetIndex, ...action }) => ({ ...action, onPress: () => onMove(targetIndex) }));
    showActionMenu({
      title: label,
      actions: [
        ...moveActions,
        { label: t('removePhoto'), icon: Trash, isDestructive: true, onPress: onRemove },
      ],
    });
  }

  return (
    <>
      <FormPhotoView photo={photo} label={label} onPress={showMenu} style={styles.photo} />
      {index === 0 && !hasFailedUpload && (
        <Badge label={t('cover')} tone="photoDark" style={styles.coverBadge} />
      )}
      <Pressable
        aria-label={t('removePhotoAt', { position })}
        hitSlop={spacing.xs}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <Icon icon={X} size={14} tone="onPhoto" strokeWidth={2.5} />
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: radii.thumbnail },
  coverBadge: { position: 'absolute', left: spacing.xs, bottom: spacing.xs, pointerEvents: 'none' },
  removeButton: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.photoBadge,
  },
});
