export const passkeys = {
  title: 'Passkeys',
  summary: 'Sign in without an emailed code',
  description:
    'A passkey signs you in with your face, fingerprint or screen lock. Emailed codes always work too.',
  separator: 'or',
  signIn: 'Use a passkey',
  rejectedDetail: 'Already a patient? This passkey may have been removed. Sign in with a code.',
  empty: 'No passkeys yet',
  loadFailed: 'Your passkeys didn’t load',
  add: 'Add a passkey',
  added: 'Passkey added',
  addedOn: 'Added {{date}}',
  lastUsedOn: 'Last used {{date}}',
  neverUsed: 'Not used yet',
  remove: {
    label: 'Remove {{name}} passkey added {{date}}',
    title: 'Remove this passkey?',
    message:
      'It will no longer sign you in. You can also delete it from your device’s password manager.',
    confirm: 'Remove',
    done: 'Passkey removed',
  },
  errors: {
    no_credential:
      'This device has no passkey for Sorrel. Sign in with a code, then add one in Settings.',
    already_registered: 'This device already has a passkey for your account.',
    biometrics_unavailable:
      'To use a passkey, set up Face ID or Touch ID and allow Sorrel to use it.',
    unsupported: 'This device can’t use passkeys. You can sign in with an emailed code.',
    unknown: 'The passkey didn’t work. Try again, or sign in with an emailed code.',
    limitReached: 'You can’t add more passkeys. Remove one first.',
  },
} as const;
