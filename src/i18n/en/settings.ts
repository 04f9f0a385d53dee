export const settings = {
  title: 'Settings',
  account: {
    roles: { owner: 'Owner', coauthor: 'Co-author' },
    summary: '{{role}} · {{host}}',
    renameHint: 'Changes your name',
    connection: {
      checking: 'Checking',
      online: 'Online',
      offline: 'Offline',
      unreachable: 'No answer',
      outdated: 'Update',
    },
    devices: 'Devices and recovery',
    server: 'Server',
    freeSpace: '{{size}} free',
    none: {
      title: 'Keep your own journal',
      message: 'Write trips on a small server that you run at home.',
      action: 'Connect my server',
    },
    expired: {
      title: 'You were signed out',
      message:
        'Sign in to {{host}} again. Anything unsent is still on this phone.',
      action: 'Sign in again',
    },
    showGuide: 'How to run a server',
  },
  rename: {
    title: 'Your name',
    subtitle: 'Shown on your steps and comments',
    label: 'Name',
    saved: 'Name changed',
  },
  phone: {
    title: 'This phone',
    notifications: 'Notifications',
    notificationsBlocked: 'Turned off in your phone’s settings',
    iosNote:
      'Roampost uses no push service, so while the app is closed your iPhone decides when to check for news. It can be hours late.',
    iosNoteWithEmail:
      'Roampost uses no push service, so while the app is closed your iPhone decides when to check for news. Email updates are more dependable.',
    videosOnWifiOnly: 'Videos on Wi-Fi only',
    outbox: 'Outbox',
    unsentCount: '{{count, number}} waiting',
    restoreReport: 'Needs a look',
    offlineCache: 'Offline cache',
    cacheUsage: '{{used}} of {{limit}}',
    photoServer: 'Photo server',
  },
  following: {
    title: 'Following',
    ended: 'Ended',
    forget: 'Forget this trip',
    forgetLabel: 'Forget this trip: {{title}}',
    emailUpdates: 'Email updates',
    emailUpdatesLabel: 'Email updates for {{title}}',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your trips stay on your server and leave this phone. To sign in again, you need your recovery code or a new code.',
    unsentMessage:
      'Not uploaded yet: {{summary}}. Signing out deletes this from your phone for good.',
    confirmUnsent: 'Delete and sign out',
  },
  server: {
    title: 'Server',
    address: 'Address',
    version: 'Version',
    storage: 'Room for photos and videos',
    freeOfTotal: '{{free}} free of {{total}}',
    lowSpace: 'The disk is almost full. Uploads stop when it runs out.',
    lastBackup: 'Last backup',
    noBackup: 'None yet',
    backupNote: 'Keep a copy of your backups on another machine.',
    outdatedMessage: 'Uploads wait until then. Tap to see how.',
    offlineMessage: 'This is what your phone last heard from the server.',
  },
  cache: {
    title: 'Offline cache',
    usage: '{{used}} of {{limit}} used',
    explanation:
      'Photos and maps that you have looked at stay readable without a connection.',
    limitTitle: 'Size limit',
    limitNote:
      'At the limit, what you viewed longest ago makes room. Offline albums and unsent photos are never removed.',
    clear: 'Clear cache',
    clearTitle: 'Clear the cache?',
    clearMessage:
      'Photos and maps load again when you are online. Offline albums and unsent photos stay.',
    cleared: 'Cache cleared',
  },
} as const;
