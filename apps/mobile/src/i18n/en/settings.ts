export const settings = {
  title: 'Settings',
  profileSummary: 'Name, birth date, height and units',
  healthData: 'Health data',
  notifications: {
    title: 'Notifications',
    plan: 'Plan updates',
    message: 'New messages',
    comment: 'Journal comments',
    denied: 'Notifications are off for Sorrel on this device',
    openSettings: 'Open device settings',
    note: 'Notifications never include health details.',
  },
  privacy: 'Privacy and safety',
  disclaimer: 'Medical disclaimer',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message: 'Your records stay with your clinic and are removed from this device.',
    confirm: 'Yes, sign out',
    unsent_one:
      '{{count}} entry hasn’t reached your clinic yet. If you sign out now, it will be lost.',
    unsent_other:
      '{{count}} entries haven’t reached your clinic yet. If you sign out now, they will be lost.',
    confirmUnsent: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
} as const;
