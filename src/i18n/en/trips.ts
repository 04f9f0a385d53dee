export const trips = {
  day: 'Day {{dayNumber}}',
  fromDate: 'From {{date}}',
  distance: '{{value}} km',
  dayCount_one: '1 day',
  dayCount_other: '{{count, number}} days',
  stepCount_zero: 'No steps yet',
  stepCount_one: '1 step',
  stepCount_other: '{{count, number}} steps',
  elapsed: {
    now: 'Just now',
    minutes: '{{amount}} min',
    hours: '{{amount}} h',
    days: '{{amount}} d',
  },
  list: {
    create: 'Create a trip',
    newTrip: 'New trip',
    enterInvite: 'Enter an invite code',
    connect: 'Connect my server',
    openLink: 'Open a trip link',
    followTrip: 'Follow a trip',
    running: 'Travelling now',
    upcoming: 'Coming up',
    ended: 'Ended',
    loadFailed: 'Could not load your trips',
    ownerEmpty: {
      title: 'No trips yet – create one',
      message:
        'Add a photo and it lands on the map, at the place and time you took it.',
    },
    coauthorEmpty: {
      title: 'No trips yet',
      message: 'Ask the owner of a trip for a code to write it together.',
    },
    signedOutEmpty: {
      title: 'Write a journal of your own',
      message: 'Your trips and photos stay on a server that you run.',
    },
    followingEmpty: {
      title: 'Open a link to follow a trip',
      message:
        'Ask the travellers for their link or QR code. You need no account.',
    },
  },
  banner: {
    ended: {
      title: 'Link no longer valid',
      message: 'You can still read what is saved on this phone.',
    },
    outdated: {
      title: 'Update your server',
      message: 'Until then you can read, but not write.',
    },
    offline: {
      title: 'You are offline',
      message_zero: 'You can read what is saved on this phone.',
      message_one: '1 step is saved and will upload by itself.',
      message_other:
        '{{count, number}} steps are saved and will upload by themselves.',
    },
    failed: {
      title: 'Something did not upload',
      message: 'It is safe on this phone.',
    },
    orphanedWork:
      '“{{title}}” is no longer here. Tap to see what is still on this phone.',
    shortTitles: { failed: 'Upload failed', refreshFailed: 'Refresh failed' },
    refreshFailed: 'Could not check for news',
    signedOut: {
      title: 'You were signed out',
      message: 'Tap to connect again. Nothing is lost.',
    },
  },
  view: {
    addStep: 'Add step',
    share: 'Share',
    menu: 'Trip menu',
    showRoute: 'Shows the whole route',
    refreshing: 'Checking for news…',
    pin: 'Pin: {{title}}',
    cluster: '{{count}} places. Zoom in',
    steps: 'Steps',
    stepPosition: 'Step {{current}} of {{total}}',
    mediaCount_one: '1 photo or video',
    mediaCount_other: '{{count}} photos and videos',
    commentCount_one: '1 comment',
    commentCount_other: '{{count, number}} comments',
    viewCount_one: '1 view',
    viewCount_other: '{{count, number}} views',
    authorEmpty: {
      title: 'Your route starts with a photo',
      message: 'Pick one and it lands on the map, where and when you took it.',
    },
    followerEmpty: {
      title: 'Nothing here yet',
      message: 'The first step appears as soon as the travellers post it.',
    },
    missing: {
      title: 'This trip is no longer here',
      message: 'It was deleted, or you no longer have access to it.',
      action: 'Go back',
    },
    notCached:
      'This trip is not saved on this phone yet. It opens once you are back online.',
  },
  menu: {
    Suggestions: 'Suggestions',
    Stats: 'Stats',
    Coauthors: 'Co-authors',
    Export: 'Export',
    EmailUpdates: 'Email updates',
    TripEditor: 'Edit trip',
    refresh: 'Refresh',
    forget: 'Forget this trip',
  },
  forget: {
    title: 'Forget “{{title}}”?',
    message:
      'You stop following it, and its photos leave this phone. You need the link to follow it again.',
    endedMessage:
      'Its link is no longer valid, so you can’t get it back once it leaves this phone.',
  },
  editor: {
    newTitle: 'New trip',
    editTitle: 'Edit trip',
    title: 'Title',
    titlePlaceholder: 'Summer in the Alps',
    titleRequired: 'Give your trip a title.',
    description: 'Description (optional)',
    descriptionPlaceholder: 'Where are you going, and who is coming along?',
    startDate: 'Start date',
    endDate: 'End date',
    noEndDate: 'Not decided yet',
    endBeforeStart: 'The trip can’t end before it starts.',
    datesHint: 'Days are counted from the start date.',
    create: 'Create trip',
    delete: 'Delete trip',
    deleteTitle: 'Delete “{{title}}”?',
    deleteMessage:
      'Its steps, photos and comments are removed from your server, for everyone.',
    discardTitle: 'Discard your changes?',
    discardMessage: 'What you entered has not been saved.',
    keepEditing: 'Keep editing',
  },
} as const;
