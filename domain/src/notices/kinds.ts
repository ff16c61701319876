import type { NoticeSwitch } from '../accounts/user';

/**
 * When a notice is mailed.
 * - `always`: at once, whatever the member's switches say and whether or not they have seen it.
 * - `soon` and `unanswered`: after a wait, in which the member may see it in the app.
 * - `reminder` and `digest`: when the job that makes it says. These exist only as mail.
 */
export type NoticeTiming = 'always' | 'soon' | 'unanswered' | 'reminder' | 'digest' | 'never';

interface NoticeRule {
  timing: NoticeTiming;
  switch?: NoticeSwitch;
  /** One line, for a subject and for Updates. `name` is the other member's. */
  headline: (name: string) => string;
}

const rule = (timing: NoticeTiming, on: NoticeSwitch | undefined, headline: NoticeRule['headline']): NoticeRule => ({
  timing,
  switch: on,
  headline,
});

/** The most pressing first: a mail that holds several takes its subject from the first. */
export const NOTICE_RULES = {
  offerMade: rule('soon', 'offer', (name) => `${name} has made you an offer`),
  offerCountered: rule('soon', 'offer', (name) => `${name} has countered your offer`),
  offerExpiring: rule('reminder', 'offer', (name) => `An offer from ${name} expires within 48 hours`),
  offerAccepted: rule('soon', 'offer', (name) => `${name} has accepted your offer (non-binding)`),
  offerDeclined: rule('soon', 'offer', (name) => `${name} has declined your offer`),
  offerWithdrawn: rule('never', 'offer', (name) => `${name} has withdrawn an offer`),
  offerExpired: rule('never', 'offer', () => 'An offer expired before it was answered'),
  passwordChanged: rule('always', undefined, () => 'Your password was changed'),
  emailChanged: rule('always', undefined, () => 'Your email address was changed'),
  deletionRequested: rule('always', undefined, () => 'We have received your request to delete your data'),
  saleCalledOff: rule('soon', 'offer', () => 'A sale that you were part of has been called off'),
  viewingProposed: rule('soon', 'viewing', (name) => `${name} has proposed a viewing time`),
  viewingConfirmed: rule('soon', 'viewing', (name) => `${name} has confirmed a viewing`),
  viewingCancelled: rule('soon', 'viewing', (name) =>
    name ? `${name} has cancelled a viewing` : 'A viewing has been cancelled',
  ),
  viewingTomorrow: rule('reminder', 'viewing', (name) => `Your viewing with ${name} is tomorrow`),
  identityVerified: rule('soon', 'identity', () => 'Your identity is verified'),
  identityRejected: rule('soon', 'identity', () => "We couldn't verify your identity"),
  contactAssigned: rule('soon', 'team', () => 'We have found a contact for your move team'),
  circleInvited: rule('soon', 'circle', () => 'You are invited to a move circle'),
  circleFormed: rule('soon', 'circle', () => 'Everyone has joined your move circle'),
  circleBroken: rule('soon', 'circle', () => 'A move circle that you joined has broken'),
  circleLapsed: rule('never', 'circle', () => 'A move circle lapsed before everyone had joined'),
  message: rule('reminder', 'message', (name) => `${name} has sent you a message`),
  connected: rule('unanswered', 'connect', (name) => `You are now connected with ${name}`),
  connectRequested: rule('unanswered', 'connect', (name) => `${name} wants to connect`),
  datesLapsing: rule('reminder', 'dates', () => 'Your moving dates run out within a week'),
  newFits: rule('digest', 'digest', () => 'There is a new home that fits your plans'),
  newBuyers: rule('digest', 'digest', () => 'Someone new may want to buy your home'),
  newCircles: rule('digest', 'digest', () => 'There is a new move circle for you'),
  staffQueues: rule('digest', 'digest', () => 'Work is waiting in the staff queues'),
} as const;

export type NoticeKind = keyof typeof NOTICE_RULES;
export const NOTICE_KINDS = Object.keys(NOTICE_RULES) as [NoticeKind, ...NoticeKind[]];

export const kindsTimed = (...timings: NoticeTiming[]): NoticeKind[] =>
  NOTICE_KINDS.filter((kind) => timings.includes(NOTICE_RULES[kind].timing));

export const NOTICE_DAYS = 90;
/** How long before a timeframe's last day the member is warned. */
export const LAPSE_WARNING_DAYS = 7;
