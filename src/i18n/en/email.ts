export const email = {
  title: 'Email updates',
  off: {
    title: 'Get new steps by email',
    message:
      'One email with pictures when something is new, at most once an hour.',
  },
  pending: {
    title: 'Check your inbox',
    message: 'We sent a link to {{email}}. Open it to confirm the address.',
  },
  confirmed: {
    title: 'Email updates are on',
    message: 'New steps go to {{email}}, at most once an hour.',
  },
  address: 'Email address',
  addressPlaceholder: 'name@example.com',
  addressHint: 'It is stored on the travellers’ server, only for these emails.',
  addressInvalid: 'Enter an address such as name@example.com.',
  subscribe: 'Email me updates',
  resend: 'Send it again',
  resent: 'Sent again',
  changeAddress: 'Change address',
  unsubscribe: 'Turn off emails',
  rateLimited: 'We have sent too many of these emails. Try again tomorrow.',
  unavailable: 'This server does not send email.',
} as const;
