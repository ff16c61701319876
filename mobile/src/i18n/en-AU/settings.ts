export const settings = {
  title: 'Settings',
  notifications: {
    title: 'Notifications',
    message: 'New messages',
    offer: 'Offers',
    connect: 'Requests to connect',
    viewing: 'Viewings',
    circle: 'Move circles',
    identity: 'My identity check',
    team: 'My move team',
    dates: 'My moving dates',
    digest: 'New homes and buyers, each morning',
  },
  mail: {
    title: 'Other emails',
    notes: {
      on: "These appear while the app is open. We email you about any that you haven't seen.",
      off: 'These appear while the app is open. Unread counts always show.',
      unconfirmed: 'These appear while the app is open. Confirm your email below to hear of them when it is closed.',
      refused: 'These appear while the app is open.',
    },
    always: 'We always email you when your password or email changes, or you ask us to delete your data.',
    refused:
      'Our emails to {{email}} were turned away, so we have stopped. Correct the address below, or try it again.',
    resume: 'Try this address again',
  },
  account: 'Account',
  signedInAs: 'You are signed in as {{email}}.',
  pastConnections: 'Past connections',
  pastConnectionsDetail: 'Report someone you have connected with',
  about: 'Help and legal',
  version: '{{app}} {{version}}',
  signOut: {
    title: 'Sign out?',
    message:
      'Any form you have not finished will be removed from this device. You will need your password to sign in again.',
    confirm: 'Yes, sign out',
    cancel: 'Stay signed in',
  },
  unsent: {
    title_one: 'A message has not been sent',
    title_other: '{{count}} messages have not been sent',
    photos: 'Changes to your photos have not been sent',
    message:
      'Signing out removes unsent messages, unsent photos and unfinished forms from this device. Stay signed in to keep them.',
    confirm: 'Sign out anyway',
  },
  password: {
    title: 'Change password',
    note: 'You will stay signed in here, and be signed out on every other device.',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{count}} characters.',
    submit: 'Save new password',
    changed: 'Your password has been changed.',
  },
};
