import { i18n } from '../src/i18n/instance';

/** Words that only the browser shows. All others come from src/i18n/en. */
const reader = {
  pageTitle: '{{title}} · Roampost',
  openInApp: 'Open in the app',
  totals: {
    days_one: 'day',
    days_other: 'days',
    steps_one: 'step',
    steps_other: 'steps',
    distance: 'km',
  },
  timeline: {
    new: 'New',
    newCount_one: '1 new step',
    newCount_other: '{{count, number}} new steps',
    first: 'Start',
    latest: 'Latest',
    loading: 'Loading the rest of the trip…',
    moreMedia: '+{{count}}',
    openMedia: '{{label}}, {{position}}',
    noComments: 'No comments yet',
    less: 'less',
    endRunning: 'You’re all caught up. The journey goes on.',
    endFinished: 'That was the whole trip.',
  },
  map: {
    label: 'Map of the route',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    showRoute: 'Show the whole route',
    tilesFailed: 'The map background could not be loaded.',
  },
  story: {
    play: 'Play the video',
    pause: 'Pause the video',
    unreachable: 'This step could not be loaded',
    photoFailed: 'This photo could not be loaded.',
  },
  comments: {
    namePrompt: 'You’ll follow this trip and hear about replies.',
  },
  follow: {
    action: 'Follow',
    title: 'Travel along',
    message:
      'The bell on this page tells you about new steps and replies. You need no account.',
    name: 'Your name',
    nameHint: 'The travellers see it, and it appears on your comments.',
    submit: 'Follow this trip',
    stop: 'Stop following',
    stopTitle: 'Stop following this trip?',
    stopMessage:
      'You get no more updates or emails. You can still read the trip with its link.',
  },
  updates: {
    action: 'Updates',
    actionUnread: 'Updates, {{count}} unread',
    title: 'Updates',
    subtitle: 'Following as {{name}}',
    emptyTitle: 'You’re following along',
    emptyMessage: 'New steps and replies to your comments show up here.',
    newStep: '{{name}} posted a new step',
    newComment: '{{name}} commented',
    unread: 'Unread',
    markAllRead: 'Mark all as read',
  },
  loadFailed: {
    title: 'This could not be loaded',
    message: 'Check your connection, then load the page again.',
    action: 'Load again',
  },
} as const;

declare module 'i18next' {
  interface ResourceNamespaceMap {
    reader: typeof reader;
  }
}

i18n.addResourceBundle('en', 'reader', reader);

export const t = i18n.t;
