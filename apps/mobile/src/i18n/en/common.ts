export const common = {
  appName: 'Sorrel',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  edit: 'Edit',
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  undo: 'Undo',
} as const;
