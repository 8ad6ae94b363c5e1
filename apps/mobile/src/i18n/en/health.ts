export const health = {
  storeNames: { healthkit: 'Apple Health', health_connect: 'Health Connect' },
  types: {
    steps: { title: 'Steps', description: 'Your daily total' },
    active_energy: { title: 'Active calories', description: 'Energy used moving' },
    weight: { title: 'Weight', description: 'Readings from your scale' },
    sleep: { title: 'Sleep', description: 'Time asleep each night' },
    water: { title: 'Water', description: 'Drinks from other apps' },
    workouts: { title: 'Workouts', description: 'Type, time and calories' },
  },
  hints: {
    shared: 'Shared from {{storeName}}',
    other_device: 'Shared from another device',
    off: 'Manual only',
    denied: 'Manual only. Access is off in {{storeName}}.',
    unavailable: 'Manual only on this device',
    no_data: 'No recent data found. Manual only for now.',
    failed: 'Couldn’t update. Sorrel will try again.',
  },
  access: {
    title: 'Health access',
    subtitle: 'Choose what Sorrel may read from your device and share with your care team.',
    summary: 'Permissions in {{storeName}}',
    note: 'You can change these any time in Settings, and you can always log by hand.',
    skip: 'Skip',
    saved: 'Your choices are saved.',
    denied: 'Access wasn’t allowed for: {{typeNames}}',
    deniedDetail: 'You can try again, or log by hand.',
  },
  keptDataNote: 'Turning one off stops new imports. What you already shared is kept.',
  openStore: 'Open {{storeName}}',
  unavailable: {
    message: '{{storeName}} isn’t available on this device',
    detail: 'You can still log everything by hand.',
  },
  install_required: {
    message: '{{storeName}} is missing or out of date',
    detail: 'Install or update it, then come back. Until then, you can log by hand.',
  },
  install: 'Get Health Connect',
  privacy: {
    title: 'Health data privacy',
    reading: {
      title: 'What Sorrel reads',
      body: 'Only what you turn on: steps, active calories, weight, sleep, water and workouts. Sorrel reads the last 30 days at first, then anything new when you open the app. It never writes to {{storeName}}.',
    },
    purpose: {
      title: 'Why',
      body: 'To show your progress against your plan, so that you and your care team can adjust it. Sharing is optional, and you can always log by hand.',
    },
    recipients: {
      title: 'Who sees it',
      body: 'It goes over an encrypted connection to your clinic, where your care team and the clinic’s administrators can see it. Sorrel sends it nowhere else, and never uses it for advertising.',
    },
    control: {
      title: 'Your choices',
      body: 'Stop sharing any time in Settings or in {{storeName}}. What you already shared stays in your clinic record. To ask for a copy or for its deletion, contact your clinic.',
    },
  },
} as const;
