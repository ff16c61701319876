export const move = {
  title: 'My move',
  subtitle: 'Nothing here is a contract.',
  footnote: "Either of you can tick a step. We don't check them, and we don't work out deadlines or legal rights.",
  halves: { selling: 'Selling my home', buying: 'Buying my next home' },
  summary: 'Next: {{action}}',
  steps: {
    viewed: 'Viewed',
    agentsAppointed: 'Agents appointed',
    contractSigned: 'Contract signed',
    inspectionsAndFinance: 'Inspections and finance',
    settled: 'Settled',
  },
  tracker: {
    label: 'Steps',
    tickedBy: '{{name}}, {{day}}',
    current: 'Tick when done',
    settleTitle: 'Has it settled?',
    settleMessage:
      'Go on only once your agent has told you so. The home is then shown as sold, and other offers on it are withdrawn.',
    settleConfirm: 'Yes, it has settled',
    untickTitle: 'Remove the tick from "{{step}}"?',
    untickMessage: 'It changes for both of you.',
    untickConfirm: 'Remove tick',
  },
  sale: {
    seller: 'To {{name}}',
    buyer: 'From {{name}}',
    settles: 'Settlement {{date}}',
    unavailable: 'The details are no longer available',
    chat: 'Open chat',
    brief: 'Brief your agent',
    callOff: "This isn't going ahead",
    keep: 'Go ahead with {{name}}',
    keepTitle: 'Go ahead with {{name}}?',
    keepMessage:
      'The other sales are called off, and those buyers are told. This changes nothing in any contract signed outside {{app}}.',
    keepConfirm: 'Go ahead',
    contested: 'The seller has accepted more than one offer, and has been asked to choose.',
  },
  calledOff: {
    title: { selling: 'Your last sale was called off', buying: 'Your last purchase was called off' },
    by: '{{name}} called it off on {{day}}.',
    automatically: "It ended on {{day}}, because the two of you couldn't carry on in {{app}}.",
    reason: 'Reason: {{reason}}',
  },
  offers: {
    selling: 'Offers on my home',
    buying: 'My offers',
    open_one: '{{count}} open',
    open_other: '{{count}} open',
  },
  elsewhere: {
    selling: {
      mark: "I've sold elsewhere",
      title: 'Sold your home elsewhere?',
      message:
        'It leaves other members’ matches, and open offers on it are withdrawn. You can go on looking for a home.',
      done: 'You sold your home elsewhere.',
      undo: 'My home is for sale again',
    },
    buying: {
      mark: "I've found a home elsewhere",
      title: 'Found your next home elsewhere?',
      message:
        'Sellers stop seeing you as a buyer, and your open offers are withdrawn. You can go on selling your home.',
      done: 'You found your next home elsewhere.',
      undo: "I'm looking again",
    },
    confirm: 'Yes, mark as done',
  },
  gap: {
    sameDay: 'Both settle on the same day.',
    noHome_one: 'No home for 1 day',
    noHome_other: 'No home for {{count}} days',
    noHomeHelp: 'Your sale settles before your purchase. Plan somewhere to stay, or agree on a new date.',
    twoHomes_one: 'Two homes for 1 day',
    twoHomes_other: 'Two homes for {{count}} days',
    twoHomesHelp:
      'You would pay for your new home before you are paid for your own. Talk to your lender, or agree on a new date.',
  },
  next: {
    label: 'Next',
    findMatch: {
      selling: {
        title: 'Find a buyer',
        help: 'Connect with members who may want your home.',
        action: 'See my matches',
      },
      buying: {
        title: 'Find your next home',
        help: 'Connect with an owner, then make an offer.',
        action: 'See my matches',
      },
    },
    seeOffers: {
      selling: { title: 'Look at your offers', help: 'Accepting one starts your sale.', action: 'Compare offers' },
      buying: {
        title: 'Follow your offers',
        help: 'Your purchase starts when one is accepted.',
        action: 'Compare offers',
      },
    },
    chooseSale: {
      selling: {
        title: 'Choose one buyer',
        help: 'You have accepted more than one offer on your home.',
      },
      buying: {
        title: 'Choose one home',
        help: "More than one of your offers has been accepted. Call off below any that you don't want.",
      },
    },
    awaitChoice: { title: 'Wait for the seller', help: "You'll see their choice here and in your chat." },
    step: {
      viewed: {
        title: { selling: 'Show your home', buying: 'View the home' },
        help: 'Agree on a time with {{name}}.',
        action: 'Arrange a viewing',
        done: 'It has been viewed',
      },
      agentsAppointed: {
        title: { selling: 'Appoint an agent for your sale', buying: 'Appoint an agent for your purchase' },
        help: 'You and {{name}} each need one for the legal work.',
        action: 'Choose your settlement agent',
        done: 'We both have one',
      },
      theirAgent: {
        title: { selling: 'Check that your buyer has an agent', buying: 'Check that the seller has an agent' },
        help: 'You have yours. {{name}} needs one too.',
        done: 'We both have one',
      },
      contractSigned: {
        title: { selling: 'Sign the contract for your sale', buying: 'Sign the contract for your purchase' },
        help: 'Your agent draws it up from the brief. Pay nothing until they advise it.',
        action: 'Open the brief',
        done: 'It is signed',
      },
      inspectionsAndFinance: {
        title: { selling: "Allow for the buyer's inspections and finance", buying: 'Complete inspections and finance' },
        help: 'Your contract sets the deadlines. Check them with your agent.',
        action: 'Talk to {{name}}',
        done: 'These are done',
      },
      settled: {
        title: { selling: 'Settle your sale', buying: 'Settle your purchase' },
        help: 'Your agent will tell you when settlement is complete.',
        done: 'Mark as settled',
      },
    },
    finish: {
      title: 'Finish your move',
      help: 'Your sale and your purchase are both done.',
      action: "We've moved",
      askTitle: 'Finish your move?',
      askConfirm: 'Yes, finish my move',
      askMessage: "This can't be undone. You stay out of matching, and keep your chats.",
    },
    startAgain: {
      title: "You've moved",
      help: 'We hope you enjoy your new home. You are out of matching, and your account is here for next time.',
      action: 'Start a new move',
      delete: 'Request data deletion',
      askTitle: 'Start a new move?',
      askConfirm: 'Yes, start again',
      askMessage:
        "We clear your old home's profile and photos, and ask about the home you own now. Your chats stay, and you stay verified.",
    },
  },
  callOff: {
    title: 'Call it off',
    about: {
      seller: '{{name}} is told at once, and your home is for sale again.',
      buyer: '{{name}} is told at once, and their home is for sale again.',
    },
    contract:
      'This changes nothing in any contract signed outside {{app}}. If you have signed one, talk to your agent or solicitor first.',
    reason: 'Reason',
    reasonHint: '{{name}} will see this.',
    submit: 'Call off the sale',
    done: 'The sale is called off.',
    already: 'It had already been called off.',
    goneTitle: 'This sale is no longer active',
    back: 'Back to My move',
  },
};
