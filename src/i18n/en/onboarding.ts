export const onboarding = {
  welcome: {
    headline: 'Your travel journal,\non your own server',
    connect: 'Connect my server',
    openLink: 'Open a trip link',
    followerNote: 'Following a trip needs no account and no server.',
    guideTitle: 'Run your own server',
    steps: {
      start: {
        title: 'Start it at home',
        body: 'A Raspberry Pi, NAS or old laptop is enough.',
      },
      code: {
        title: 'Copy the owner code',
        body: 'The server prints it on its first start.',
      },
      connect: {
        title: 'Connect this app',
        body: 'Enter the address and the code.',
      },
    },
    showGuide: 'Show the full guide',
  },
  guide: {
    title: 'Run your own server',
    intro:
      'Your photos stay on a machine that you own. The server is free and open source.',
    copyCommand: 'Copy {{command}}',
    steps: {
      machine: {
        title: 'Choose a machine',
        body: 'A Raspberry Pi, NAS or old laptop that stays switched on. Install Docker on it, and put Roampost’s source code in a folder.',
      },
      configure: {
        title: 'Give it an address',
        body: 'Create the settings file in that folder. Set PUBLIC_URL to the address that phones will use, and POSTGRES_PASSWORD to any long random text.',
      },
      start: {
        title: 'Start it',
        body: 'The server listens on port 8000.',
      },
      code: {
        title: 'Copy the owner code',
        body: 'The server prints it on its first start. It works once, within 7 days.',
      },
      connect: {
        title: 'Connect this app',
        body: 'Enter the address and the code, then create your first trip.',
      },
    },
    tipsTitle: 'Good to know',
    tips: {
      remote: {
        title: 'Reaching it from the road',
        body: 'Away from home, you and your followers need an https address. A reverse proxy or a tunnel gives you one. Until then, your steps wait on your phone.',
      },
      newCode: {
        title: 'Need a new owner code?',
        body: 'Print one at any time. It signs you in to the same journal.',
      },
    },
  },
  connect: {
    intro: {
      first: {
        title: 'Connect my server',
        subtitle: 'Your photos go to this server and nowhere else.',
      },
      invite: {
        title: 'Enter an invite code',
        subtitle:
          'The trip’s owner gives you a code, so that you can write it together.',
      },
      expired: {
        title: 'Sign in again',
        subtitle:
          'Use your recovery code or a new sign-in code. Anything unsent carries on afterwards.',
      },
    },
    serverUrl: 'Server address',
    serverUrlPlaceholder: 'https://trips.example.org',
    code: 'Invite code',
    signInCode: 'Recovery or sign-in code',
    codePlaceholder: 'XXXX-XXXX',
    checking: 'Looking for your server…',
    found: 'Server found, version {{version}}',
    scan: 'Scan an invite instead',
    outdatedTitle: 'Version {{version}} is too old for this app',
    outdatedMessage: 'Tap to see how to update it.',
    submit: 'Connect',
    serverUrlErrors: {
      empty: 'Enter your server’s address.',
      malformed: 'This is not an address. It looks like trips.example.org.',
      insecure: 'Use https:// here. Plain http:// works only at home.',
      unreachable:
        'Can’t reach this server. Check the address and that it is running.',
      notRoampost: 'This address answers, but it is not a Roampost server.',
    },
    codeErrors: {
      empty: 'Enter your code.',
      malformed: 'Invalid code',
    },
    otherUser:
      'That code is for another account. Unsent work waits until {{name}} signs in on this phone again.',
    switchServer: {
      title: 'Switch to {{host}}?',
      message:
        'This phone writes to one server at a time, so it leaves {{host}}. Your trips stay there, and anything unsent waits until you sign in there again.',
      confirm: 'Switch server',
    },
    serverMove: {
      title: 'Is this your server’s new address?',
      message:
        '{{host}} says it is the server you use at {{previousHost}}. It would receive your trips and anything unsent. Go on only if you know that your server is at both addresses or has moved.',
      confirm: 'Yes, same server',
    },
  },
  name: {
    label: 'Your name',
  },
  link: {
    title: 'Open a trip link',
    subtitle: 'Follow along with no account and no sign-up.',
    label: 'Trip link',
    placeholder: 'https://trips.example.org/t/…',
    paste: 'Paste',
    scan: 'Scan a QR code',
    emptyClipboard: 'Nothing to paste. Copy the link first.',
    authors: 'By {{names}}',
    stepCount_one: '{{count, number}} step',
    stepCount_other: '{{count, number}} steps',
    privacyNote:
      'The travellers see your name and when you last visited. Other readers see your name only on your comments.',
    alreadyKnown: 'This trip is already on your phone.',
    submit: 'Follow this trip',
    open: 'Open trip',
    errors: {
      empty: 'Paste the link that the travellers sent you.',
      malformed:
        'This is not a trip link. Ask the travellers to send it again.',
      insecure:
        'This link is not secure. Ask the travellers for an https link.',
      unknown: 'No trip has this link. Check that you copied all of it.',
    },
  },
  scan: {
    title: 'Scan a QR code',
    hint: 'Point the camera at a trip’s QR code or an invite.',
    unrecognized: 'This is not a Roampost code.',
    permissionTitle: 'Roampost needs the camera',
    permissionMessage:
      'It is used only to read the QR code. You can also paste the link or type the code.',
    enterByHand: 'Paste or type instead',
  },
  update: {
    title: 'Update your server',
    message:
      'It runs version {{version}}, and this app needs {{requiredVersion}} or newer. Until then you can read, and unsent steps wait safely on this phone.',
    steps: {
      download: {
        title: 'Get the new version',
        body: 'Update the source code in your server’s folder. Keep the .env file.',
      },
      restart: {
        title: 'Rebuild and restart',
        body: 'Your trips and photos are kept.',
      },
    },
  },
} as const;
