const deletion = {
  title: 'Request data deletion',
  warningTitle: 'This cannot be undone',
  warning: 'We close your account and erase what we hold about you.',
  consequences: [
    {
      title: 'Straight away',
      points: [
        'You are signed out everywhere, and this device is cleared.',
        "You leave everyone's matches, and your photos and ID images are destroyed.",
        'Open offers are withdrawn, sales under way are called off, and move team requests are closed.',
        'Viewings are cancelled, and details that you shared with other members are destroyed.',
      ],
    },
    {
      title: 'After {{purge}} days',
      points: [
        'Everything else is erased: your name, email, profile, identity details, and the words of your messages and offers.',
        'If staff are looking into a report about you, this can wait until day {{longestHold}}.',
        'The last backup is gone within {{promised}} days. We keep only a receipt with the dates.',
      ],
    },
    {
      title: 'What other people keep',
      points: [
        'People you chatted with keep their own messages and offers. You appear only as "Former member".',
        'A broker or agent you were put in touch with keeps their own records. Ask them directly.',
      ],
    },
  ],
  copyTitle: 'First, keep a copy',
  copy: 'One file with your details, photos, messages and offers. You cannot get it afterwards.',
  download: 'Download my data',
  submit: 'Delete my account and data',
  confirmTitle: 'Delete your account?',
  confirmMessage: 'The account for {{email}} closes now and cannot be restored.',
  confirm: 'Yes, delete it',
  keep: 'Keep my account',
  signInTitle: 'Sign in to continue',
  signInWhy: "So that we know it's you. You don't need the app, and nothing is deleted until you confirm.",
  unconfirmedTitle: 'Checking whether your request arrived',
  unconfirmed:
    "We didn't hear back, so your account may already be deleted. This page will say as soon as the connection returns.",
  doneTitle: 'Your account is closed',
  done: 'You have been signed out, and nothing of yours is left on this device. The rest of your data is due to be erased on {{date}}. After that, you are welcome to join again with the same email.',
};

const notice = {
  title: 'Privacy notice',
  intro: 'What {{app}} collects, who sees it and how long we keep it. There are no advertisements or trackers.',
  sections: [
    {
      title: 'What we collect',
      points: [
        'Your account: first name, last initial, email, notification choices and a notification token for your device. Your password is kept only as a one-way hash.',
        'Your plans: the home you own, its suburb, photos and estimated value, the home and areas you want, your price range, dates and finance choice. Once you are verified, also your earlier estimates and suburbs, so that you can go back to one.',
        'Only if you give them: the times of your viewings, your worksheet figures, and any legal name, phone number or street address that you share with a member. The figures and shared details are stored encrypted.',
        'Your identity: legal name, date of birth, a photo of your ID and a selfie. All are stored encrypted.',
        'What you do here: who you connect with, hide, block or report, the homes you save and your notes on them, your messages and when they are read, your offers, your settlement agent and your move team requests, with any phone number you add.',
        'Your network address, used only to limit repeated attempts.',
        'A cookie with a random number, and coded records of the last 10 devices and networks that you signed in from, so that a stranger guessing passwords cannot lock you out.',
      ],
    },
    {
      title: 'What stays on your device',
      points: [
        'Your location. It is used to suggest nearby suburbs, and only the suburb you choose is sent to us.',
        'A saved copy of your profile, matches and chats, for reading offline. Signing out clears it.',
      ],
    },
    {
      title: 'What other members see',
      points: [
        'Until they are verified, nothing about you or your home. You are only counted among their matches or buyers. Verified members see what follows.',
        'Your first name and initial, and that your identity is verified.',
        "Your home's facts, features, strata fee, suburb, photos, description and a value band. We remove the location hidden inside photos.",
        'The types and bedrooms you want, the dates you have in common, and how well your plans fit, including whether you have made a finance choice.',
        'Whether their home fits your plans, whether your own is under offer or sold, and whether you are still looking.',
        'In a move circle, whose home you would buy, and so roughly where you want to live. Once it forms, its members see whether an offer has been made or accepted, but never your messages or amounts. You can leave circles in Settings.',
        'Messages and offers you send them, and when you have read theirs.',
        'Your legal name, phone number, street address or settlement agent, only if you share it with that member. You can take it back.',
        'They are not shown your email, identity check, date of birth, exact value, price range or list of areas. The last three are not secret, though: a determined member could work them out roughly, by changing their own plans and watching their scores and counts. We round and limit such changes to make that harder.',
        "After a block, neither of you is shown the other's home, photos or chat. Your names stay under Past connections, so that either can still report.",
      ],
    },
    {
      title: 'What our staff see',
      points: [
        'Your name, email and account status, and the identity details and images you send for checking.',
        'Your home and its photos, as other members see them.',
        'Your move team requests, with an outline of your move and any accepted offers, so that they can introduce a broker or agent.',
        'A conversation, only if one of you reports it. Each look at a conversation or an ID image is logged.',
        'Never your worksheet, your saved homes and their notes, or the details that you share with a member.',
      ],
    },
    {
      title: 'Other services',
      points: [
        'On a phone, maps come from Apple or Google, who learn which suburb is on screen.',
        "Codes and notices go through our email provider. A notice names what happened and the other member's first name and initial, and never holds a message, amount, address or photo.",
      ],
    },
    {
      title: 'How long we keep it',
      points: [
        'Your ID photo and selfie are destroyed as soon as staff decide.',
        'Everything else stays until you delete your account. It is then erased after {{purge}} days, or up to {{longestHold}} if a report about you is open, and is gone from backups within {{promised}}.',
      ],
    },
  ],
  choices: 'Your choices',
  choicesRow: 'Download or delete your data',
};

const terms = {
  title: 'Terms of use',
  intro:
    '{{app}} introduces Australian homeowners whose moving plans fit together. By joining, you agree to these terms.',
  sections: [
    {
      title: 'Who can join',
      points: [
        'You must be 18 or over, use your own name, and list only a home that you own.',
        'We check identity. We do not check who owns a home, what it is worth or what is said about it.',
      ],
    },
    {
      title: 'Offers are not contracts',
      points: [
        'Every offer is indicative and non-binding, even once accepted.',
        'Pay no money and sign nothing until your settlement agent, conveyancer or solicitor has advised you.',
      ],
    },
    {
      title: 'Information, not advice',
      points: [
        'Scores, value bands and money gaps come from what members enter. They are not valuations, or legal or financial advice.',
        'A broker or agent we introduce works under their own agreement with you. Check their licence and fees.',
      ],
    },
    {
      title: 'Treating each other well',
      points: [
        'Be honest and courteous. Do not advertise, harass, ask for money or upload photos that are not yours to share.',
        'You can block or report anyone. Staff may suspend an account that breaks these terms.',
      ],
    },
    {
      title: 'Your content and your rights',
      points: [
        'Your words and photos stay yours. You let us store and show them as the Privacy page describes.',
        'You can pause matching or delete your account at any time.',
        'Nothing here limits your rights under the Australian Consumer Law.',
      ],
    },
  ],
};

const credits = {
  title: 'Credits',
  suburbs: 'Suburb data',
  design: 'Type and icons',
  font: { name: 'DM Sans', notice: 'By the DM Sans Project Authors, under the SIL Open Font License 1.1.' },
  icons: { name: 'Ionicons', notice: 'By Ionic, under the MIT licence.' },
};

export const privacy = { deletion, notice, terms, credits };
