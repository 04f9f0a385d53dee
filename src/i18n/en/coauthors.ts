export const coauthors = {
  title: 'Co-authors',
  offline: 'Inviting and removing need a connection.',
  list: {
    title: 'Writing this trip',
    footer: 'Co-authors add steps, and edit only their own.',
    owner: 'Owner',
    coauthor: 'Co-author',
    you: 'You',
  },
  empty: {
    title: 'Write it together',
    message: 'A co-author adds steps to this trip from their own phone.',
  },
  invite: {
    action: 'Invite a co-author',
    instructions:
      'On their phone, they open Roampost, choose “Connect my server” and scan this code.',
    intro: 'Write “{{title}}” with me on Roampost.',
  },
  signIn: {
    action: 'Create a sign-in code',
    title: 'Sign-in code for {{name}}',
    instructions:
      'It signs {{name}} in on a new phone, with all their steps. Give it to nobody else.',
    intro: 'Here is your code to sign in to Roampost again.',
  },
  removal: {
    action: 'Remove from this trip',
    title: 'Remove {{name}}?',
    message: '{{name}} loses access to this trip. The steps they wrote stay.',
    done: '{{name}} was removed',
  },
} as const;
