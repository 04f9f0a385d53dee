export const devices = {
  title: 'Devices and recovery',
  offline:
    'Your devices are listed on your server. They appear once you are back online.',
  offlineWithDevices: 'Changes to your devices need a connection.',
  list: {
    title: 'Signed in on',
    footer: 'Lost a phone? Sign it out here to end its access.',
    current: 'This phone',
    added: 'Added {{date}}',
    seen: 'Seen {{time}}',
    signOut: 'Sign out',
    signOutDevice: 'Sign out {{name}}',
  },
  revoke: {
    title: 'Sign out “{{name}}”?',
    message:
      'It loses access to your server at once, and codes made on it stop working, a recovery code too. Anything it has not uploaded waits there until you sign in on it again.',
    done: '“{{name}}” was signed out',
  },
  add: {
    action: 'Add a device',
    instructions:
      'On the other phone, open Roampost, choose “Connect my server” and scan this code.',
  },
  code: {
    qrCode: 'QR code with the server address and the code',
    server: 'Server: {{host}}',
    validity: 'Works once, until {{time}}',
    expiredTitle: 'This code has expired',
    expiredMessage: 'It no longer signs anyone in.',
    renew: 'Create a new code',
    copy: 'Copy code',
    send: 'Send',
    message:
      '{{intro}}\nServer: {{serverUrl}}\nCode: {{code}}\n\nIf you have the app: {{appLink}}',
  },
  recovery: {
    title: 'Recovery code',
    explanation:
      'It signs you in on a new phone if you lose this one far from home.',
    exists: 'Created',
    missing: 'None yet',
    create: 'Create a recovery code',
    replace: 'Replace recovery code',
    replaceTitle: 'Replace your recovery code?',
    replaceMessage: 'The one you saved stops working.',
    replaceConfirm: 'Replace',
    sheetTitle: 'Your recovery code',
    instructions:
      'Keep it with your passport or in a password manager, not only on this phone. On a new phone, choose “Connect my server” and enter it as the code.',
    shownOnce: 'It is shown only this once',
    warning: 'Anyone who has it can sign in as you.',
    saved: 'I have saved it',
  },
  offer: {
    title: 'What if you lose this phone?',
    message: 'A recovery code signs you in on a new one.',
    accept: 'Get my code',
    dismiss: 'Not now',
  },
} as const;
