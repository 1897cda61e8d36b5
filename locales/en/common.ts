export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  ok: 'OK',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
};
