export const navigation = {
  tabs: {
    index: 'Today',
    progress: 'Progress',
    journal: 'Journal',
    messages: 'Messages',
    settings: 'Settings',
  },
  tabWithBadge: '{{label}}, {{count}} unread',
  renderError: {
    title: 'Something went wrong',
    message: 'Sorrel couldn’t show this screen. Everything you saved is safe.',
  },
} as const;
