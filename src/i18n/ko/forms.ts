import type { Translation } from '@/i18n/types';

export const forms: Translation<'forms'> = {
  excessCharacters_one: '{{max, number}}자까지 보낼 수 있어요. {{count, number}}자를 줄여 주세요.',
  excessCharacters_other:
    '{{max, number}}자까지 보낼 수 있어요. {{count, number}}자를 줄여 주세요.',
  errors: {
    required: '내용을 입력해 주세요.',
    selectionRequired: '항목을 선택해 주세요.',
    tooShort: '{{min, number}}자 이상 입력해 주세요.',
    tooLong: '{{max, number}}자까지 입력할 수 있어요.',
    priceRange: '{{min, won}}부터 {{max, won}}까지 입력할 수 있어요.',
    priceStep: '{{step, won}} 단위로 입력해 주세요.',
    numberRange: '{{min, number}}부터 {{max, number}}까지 입력할 수 있어요.',
    dateTimeRequired: '날짜와 시간을 선택해 주세요.',
    photoRequired: '사진을 추가해 주세요.',
    tooManyPhotos: '사진은 {{max, number}}장까지 추가할 수 있어요.',
  },
  dateTimePlaceholder: '날짜와 시간 선택',
  discard: {
    title: '작성을 그만둘까요?',
    message: '지금까지 입력한 내용은 저장되지 않아요.',
    confirm: '나가기',
    cancel: '계속 작성',
  },
  checkFields: '표시된 항목을 확인해 주세요.',
  draft: {
    restored: '작성 중이던 내용을 불러왔어요.',
    leaveTitle: '임시 저장할까요?',
    save: '임시 저장하고 나가기',
    discard: '저장하지 않고 나가기',
  },
};
