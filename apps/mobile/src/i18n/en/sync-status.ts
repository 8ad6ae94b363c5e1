export const syncStatus = {
  pending: 'Pending',
  rejected: 'Not saved',
  offline: 'You’re offline. New entries are kept on this device and sent when you reconnect.',
  sendAgain: 'Send again',
  discard: 'Discard',
  discardTitle: 'Discard this unsaved change?',
  discardMessage: 'It never reached your clinic, and it will be removed from this device.',
  unreadable_one: '1 change never reached your clinic',
  unreadable_other: '{{count}} changes never reached your clinic',
  unreadableDetail:
    'This device couldn’t read what it had stored. Check your recent logs and journal, and add anything that’s missing.',
  dismiss: 'Got it',
  rejections: {
    clockAhead: 'This device’s clock is ahead. Check its date and time, then send this again.',
    futureTime: 'Its time is in the future. Choose an earlier time.',
    notInPlan: 'It doesn’t match your plan for that day. Discard it and log it as a new entry.',
    other: 'Your clinic’s service didn’t accept it. Check it and save it again.',
  },
} as const;
