export const sharing = {
  title: 'Share',
  qrCode: 'QR code of the trip link',
  explanation:
    'Anyone with this link can read and comment. They\u00a0need no account.',
  copyLink: 'Copy link',
  send: 'Send link',
  message: 'Follow “{{title}}” on Roampost: {{url}}',
  followers: 'Followers',
  offline:
    'The link comes from your server. It appears once you are back online.',
  offlineWithLink: 'You can pass the link on, but not change it.',
  revoke: {
    action: 'Revoke link',
    title: 'Revoke this link?',
    message:
      'Everyone who has it stops getting new steps, at once. You can create a new link afterwards.',
    confirm: 'Revoke',
  },
  revoked: {
    title: 'This trip has no link',
    ownerMessage:
      'The old one no longer works. Followers who open a new link carry on where they left off.',
    coauthorMessage: 'The trip’s owner revoked it, and can create a new one.',
    create: 'Create a new link',
  },
} as const;
