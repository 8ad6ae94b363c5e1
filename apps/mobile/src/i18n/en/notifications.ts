export const notifications = {
  channelName: 'Care team updates',
} as const;
