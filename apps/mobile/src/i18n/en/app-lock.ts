export const appLock = {
  title: 'App lock',
  description: 'Unlock with your face, fingerprint or passcode',
  enablePrompt: 'Turn on app lock',
  notEnrolled: 'Set a passcode in your device’s settings first.',
  locked: 'Sorrel is locked',
  instructions: 'Use your face, fingerprint or passcode to continue.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Sorrel',
} as const;
