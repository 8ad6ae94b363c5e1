export const common = {
  appName: 'Sorrel',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  discardChanges: {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  loading: 'Loading',
  retry: 'Retry',
  save: 'Save',
  today: 'Today',
  undo: 'Undo',
} as const;
