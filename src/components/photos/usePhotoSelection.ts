import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftPhoto } from '@/components/photos/formPhoto';
import { showActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { confirmAction } from '@/components/ui/Confirmation';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/services/ServicesContext';
import type { PhotoSource, Services } from '@/services/types';

interface PhotoSelector {
  /** True while the selected photos are being converted. */
  isImporting: boolean;
  /** Offers the library and the camera, followed by `extraActions`. */
  showSourceMenu: (extraActions?: MenuAction[]) => void;
}

async function importPhoto({ photos, photoFiles }: Services, uri: string): Promise<DraftPhoto> {
  const jpeg = await photos.convertToJpeg(uri);
  const fileName = `${randomUUID()}.jpg`;
  await photoFiles.saveFile(fileName, jpeg.uri);
  return { fileName };
}

/** Imports one photo at a time, which bounds memory use. Unreadable photos are omitted. */
async function importPhotos(services: Services, uris: string[]): Promise<DraftPhoto[]> {
  const draftPhotos = [];
  for (const uri of uris) {
    const [result] = await Promise.allSettled([importPhoto(services, uri)]);
    if (result.status === 'fulfilled') draftPhotos.push(result.value);
  }
  return draftPhotos;
}

/** Lets the user pick up to `maxCount` photos, and passes their JPEG copies to `onSelect`. */
export function usePhotoSelection(
  maxCount: number,
  onSelect: (photos: [DraftPhoto, ...DraftPhoto[]]) => void,
): PhotoSelector {
  const { t } = useTranslation(['photos', 'common']);
  const services = useServices();
  const [isImporting, setIsImporting] = useState(false);

  async function explainDenial(source: PhotoSource): Promise<void> {
    const shouldOpenSettings = await confirmAction({
      title: t(`denied.${source}.title`),
      message: t(`denied.${source}.message`),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) await services.openSettings();
  }

  async function selectPhotos(source: PhotoSource): Promise<void> {
    const selection = await services.photos.selectPhotos(source, maxCount);
    if (selection.isDenied) return explainDenial(source);
    // The document picker of older Android versions ignores the selection limit.
    const uris = selection.uris.slice(0, maxCount);
    setIsImporting(true);
    const photos = await importPhotos(services, uris);
    setIsImporting(false);
    if (photos[0]) onSelect([photos[0], ...photos.slice(1)]);
    if (photos.length < uris.length) {
      showToast({
        message: t('unreadable', { count: uris.length - photos.length }),
        tone: 'danger',
      });
    }
  }

  function openSource(source: PhotoSource): void {
    selectPhotos(source).catch(() =>
      showToast({ message: t(`pickerFailed.${source}`), tone: 'danger' }),
    );
  }

  return {
    isImporting,
    showSourceMenu: (extraActions = []) =>
      showActionMenu({
        actions: [
          { label: t('chooseFromLibrary'), icon: Images, onPress: () => openSource('library') },
          { label: t('takePhoto'), icon: Camera, onPress: () => openSource('camera') },
          ...extraActions,
        ],
      }),
  };
}
