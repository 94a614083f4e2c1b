import type { Translation } from '@/i18n/types';

export const photos: Translation<'photos'> = {
  addPhotos: '사진 추가',
  addPhoto: '사진 추가',
  changePhoto: '사진 변경',
  chooseFromLibrary: '앨범에서 선택',
  takePhoto: '사진 찍기',
  cover: '대표',
  reorderHint: '사진을 길게 누르면 순서를 바꿀 수 있어요.',
  makeCover: '대표 사진으로 설정',
  moveEarlier: '앞으로 이동',
  moveLater: '뒤로 이동',
  removePhoto: '사진 삭제',
  removePhotoAt: '{{position}}번째 사진 삭제',
  uploading: '사진 올리는 중',
  uploadFailed: '사진을 올리지 못했어요. 사진 위의 화살표를 눌러 다시 시도해 주세요.',
  retryUpload: '올리지 못했어요. 다시 시도',
  unreadable_one: '사진 {{count}}장을 열 수 없어요. 다른 사진을 선택해 주세요.',
  unreadable_other: '사진 {{count}}장을 열 수 없어요. 다른 사진을 선택해 주세요.',
  pickerFailed: {
    library: '앨범을 열지 못했어요. 다시 시도해 주세요.',
    camera: '카메라를 열지 못했어요. 다시 시도해 주세요.',
  },
  denied: {
    camera: {
      title: '카메라 접근을 허용해 주세요',
      message: '사진을 찍으려면 카메라 권한이 필요해요. 설정에서 켤 수 있어요.',
    },
    library: {
      title: '사진 접근을 허용해 주세요',
      message: '사진을 올리려면 앨범 권한이 필요해요. 설정에서 켤 수 있어요.',
    },
  },
};
