import { useQuery } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { isDraftPhoto, type DraftPhoto, type FormPhoto } from '@/components/photos/formPhoto';
import { usePhotoUpload } from '@/components/photos/uploads';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useServices } from '@/services/ServicesContext';
import { fixedColors } from '@/theme/colors';

interface FormPhotoViewProps {
  photo: FormPhoto;
  label: string;
  onPress: () => void;
  /** Sets the dimensions and corner radius. */
  style: StyleProp<ViewStyle>;
}

/** A photo of a form. A draft photo uploads while it is shown, with its progress or Retry on top. */
export function FormPhotoView({ photo, label, onPress, style }: FormPhotoViewProps): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      <Pressable aria-label={label} feedback="fade" onPress={onPress} style={styles.fill}>
        {isDraftPhoto(photo) ? (
          <DraftImage {...photo} />
        ) : (
          <Photo photo={photo} style={styles.fill} />
        )}
      </Pressable>
      {isDraftPhoto(photo) && <UploadStatus {...photo} />}
    </View>
  );
}

/** Fills its parent. */
export function DraftImage({ fileName }: DraftPhoto): ReactElement {
  const { photoFiles } = useServices();
  const { data: url } = useQuery({
    queryKey: ['draft-photo-uri', fileName],
    queryFn: () => photoFiles.getFileUri(fileName),
    staleTime: 'static',
  });
  return <Photo photo={url ? { url } : null} style={styles.fill} />;
}

function UploadStatus({ fileName }: DraftPhoto): ReactElement | null {
  const { t } = useTranslation('photos');
  const { status, progress, retry } = usePhotoUpload(fileName);
  if (status === 'success') return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {status === 'error' ? (
        <IconButton
          icon={RotateCw}
          label={t('retryUpload')}
          variant="primary"
          size="small"
          onPress={retry}
        />
      ) : (
        <ProgressBar progress={progress} label={t('uploading')} style={styles.progress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.photoControl,
    pointerEvents: 'box-none',
  },
  progress: { width: '70%' },
});
