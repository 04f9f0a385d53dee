export const stats = {
  title: 'Stats',
  totals: {
    followers_one: 'follower',
    followers_other: 'followers',
    views_one: 'view',
    views_other: 'views',
    comments_one: 'comment',
    comments_other: 'comments',
  },
  offline:
    'The figures come from your server. They appear once you are back online.',
  offlineWithStats: 'These figures may be out of date.',
  steps: {
    title: 'Views per step',
    viewCount_one: '1 view',
    viewCount_other: '{{count, number}} views',
    showAll: 'Show all {{count, number}}',
    showTop: 'Show fewer',
    empty: 'Views are counted once your first step is online.',
  },
  followers: {
    title: 'Followers',
    activity: 'Joined {{joined}} · seen {{seen}}',
    emptyTitle: 'Nobody follows yet',
    emptyMessage: 'Send the link to the people at home.',
    share: 'Share this trip',
  },
  removal: {
    title: 'Remove {{name}}?',
    message:
      '{{name}} stops getting new steps, but still holds the link and could join again.',
    newLinkMessage:
      'A new link prevents that. It also stops all other followers until you send it to them.',
    remove: 'Remove',
    removeWithNewLink: 'Remove and create a new link',
    removed: '{{name}} was removed',
    linkCreated: 'New link created. Send it to your followers.',
  },
} as const;
