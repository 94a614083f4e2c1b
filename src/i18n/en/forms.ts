export const forms = {
  errors: {
    required: 'Fill this in to continue.',
    selectionRequired: 'Choose one to continue.',
    tooShort: 'Use at least {{min, number}} characters.',
    tooLong: 'Use {{max, number}} characters or fewer.',
    priceRange: 'Enter a price from {{min, won}} to {{max, won}}.',
    priceStep: 'Enter a price in steps of {{step, won}}.',
    numberRange: 'Enter a number from {{min, number}} to {{max, number}}.',
    dateTimeRequired: 'Choose a date and time.',
    photoRequired: 'Add a photo to continue.',
    tooManyPhotos: 'You can add up to {{max, number}} photos.',
  },
  dateTimePlaceholder: 'Choose a date and time',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered won’t be saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  checkFields: 'Check the highlighted fields.',
  draft: {
    restored: 'We restored your draft.',
    leaveTitle: 'Save a draft?',
    save: 'Save draft',
    discard: 'Discard',
  },
} as const;
