export const notifications = {
  markAllRead: 'Mark all read',
  sections: { today: 'Today', earlier: 'Earlier' },
  unread: 'Unread',
  actions: {
    new_step: 'added {{placeName}}',
    new_step_unnamed: 'added a step',
    new_comment: 'commented on {{placeName}}',
    new_comment_unnamed: 'commented on a step',
  },
  empty: {
    title: 'Nothing new yet',
    message: 'New steps and comments from all your trips appear here.',
    action: 'Go to my trips',
  },
  offline: 'News arrives once you are back online.',
  offer: {
    title: 'Don’t miss a thing',
    message: 'Get notified of new steps and comments.',
    action: 'Turn on',
  },
  system: {
    stepsByAuthor: '{{name}} added {{count, number}} steps',
    steps: '{{count, number}} new steps',
    comments: '{{count, number}} new comments in {{tripTitle}}',
    latestComment: '{{name}}: {{text}}',
  },
} as const;
