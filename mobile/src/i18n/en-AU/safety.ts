export const safety = {
  thisMember: 'this member',
  block: {
    title: 'Block {{name}}?',
    message:
      "You will disappear from each other's matches and chats. Any open offer, viewing or sale between you will be called off. This can't be undone.",
    confirm: 'Block',
    action: 'Block {{name}}',
    sending: 'Blocking {{name}}…',
    done: 'You have blocked {{name}}.',
  },
  report: {
    action: 'Report',
    title: 'Report {{name}}',
    privacy:
      "They won't be told who reported them. Our staff will read your report, and your chat with them if you have one.",
    concern: 'What is the problem?',
    chooseConcern: 'Choose the closest one.',
    concerns: {
      scam: 'Asked for money',
      abuse: 'Rude or threatening',
      falseListing: "Home isn't genuine",
      selling: 'Agent or advertising',
      other: 'Something else',
    },
    details: 'What happened?',
    detailsNeeded: 'Tell us what happened.',
    emergency: 'If you are in danger, call 000. If you have sent money, call your bank now.',
    submit: 'Send report',
    sent: { title: 'Thank you for telling us', message: 'Our staff will review your report.' },
  },
  pastConnections: {
    title: 'Past connections',
    note: 'You can report anyone you have connected with, even if your chat is no longer there.',
    connected: 'Connected {{date}}',
    empty: { title: 'No connections yet', message: 'People you connect with will be listed here.' },
  },
};
