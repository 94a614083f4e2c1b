export const photos = {
  addPhotos: 'Add photos',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  chooseFromLibrary: 'Choose from library',
  takePhoto: 'Take a photo',
  cover: 'Cover',
  reorderHint: 'Touch and hold a photo to reorder.',
  makeCover: 'Make cover',
  moveEarlier: 'Move earlier',
  moveLater: 'Move later',
  removePhoto: 'Remove photo',
  removePhotoAt: 'Remove photo {{position}}',
  uploading: 'Uploading photo',
  uploadFailed: 'The upload failed. Tap the arrow on the photo to try again.',
  retryUpload: 'Upload failed. Retry',
  unreadable_one: 'We couldn’t open {{count}} photo. Try another one.',
  unreadable_other: 'We couldn’t open {{count}} photos. Try other ones.',
  pickerFailed: {
    library: 'We couldn’t open your photos. Please try again.',
    camera: 'We couldn’t open the camera. Please try again.',
  },
  denied: {
    camera: {
      title: 'Allow camera access',
      message: 'Twofold needs the camera to take a photo. You can turn it on in Settings.',
    },
    library: {
      title: 'Allow photo access',
      message: 'Twofold needs access to the photos you choose. You can turn it on in Settings.',
    },
  },
} as const;
