export const platform = {
  notificationChannelName: 'New steps and comments',
} as const;
