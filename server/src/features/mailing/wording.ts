import {
  APP_NAME,
  purgeDate,
  QUEUE_COUNT_CAP,
  STATE_TIME_ZONES,
  type NoticeKind,
  type NoticeSwitch,
  type QueueCounts,
} from '@movematch/domain';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { theRow } from '../../errors';
import { countQueues } from '../moderation';
import type { NoticeRow } from '../notices/tables';
import { offers } from '../offers/tables';
import type { Recipient } from './recipient';

type Detail = (ctx: AppContext, notice: NoticeRow, recipient: Recipient) => string | Promise<string>;

interface Wording {
  detail?: string | Detail;
  /** The words on its link. */
  action?: string;
}

const contactUs = ({ config }: AppContext): string =>
  `contact us straight away${config.SUPPORT_CONTACT ? ` at ${config.SUPPORT_CONTACT}` : ''}`;

const QUEUE_NAMES: Record<keyof QueueCounts, string> = {
  verifications: 'Identity checks',
  requests: 'Requests',
  reports: 'Reports',
  deletions: 'Deletions',
};

async function describeQueues(ctx: AppContext): Promise<string> {
  const counts = await countQueues(ctx);
  const describe = ([queue, name]: [string, string]): string => {
    const count = counts[queue as keyof QueueCounts];
    return `${name}: ${count}${count < QUEUE_COUNT_CAP ? '' : ' or more'}.`;
  };
  return Object.entries(QUEUE_NAMES).map(describe).join(' ');
}

const DAY: Intl.DateTimeFormatOptions = { weekday: 'long', day: 'numeric', month: 'long' };
const DAY_AND_TIME: Intl.DateTimeFormatOptions = { ...DAY, hour: 'numeric', minute: '2-digit' };

const atHome = ({ state }: Recipient, time: Date, parts: Intl.DateTimeFormatOptions): string =>
  time.toLocaleString('en-AU', { ...parts, timeZone: STATE_TIME_ZONES[state ?? 'NSW'] });

const describePurge: Detail = (ctx, { createdAt }, recipient) => {
  const day = (isHeld: boolean): string => atHome(recipient, purgeDate(createdAt, isHeld), DAY);
  return `Your account is closed. We will erase the rest of your data on ${day(false)}, or by ${day(true)} if we must first look into a report. If you didn't ask for this, ${contactUs(ctx)}.`;
};

/** It names the day, since a mail may be read days after it was sent. */
const describeOffer: Detail = async ({ db }, { recordId }, recipient) => {
  const { expiresAt } = await db
    .select({ expiresAt: offers.expiresAt })
    .from(offers)
    .where(eq(offers.id, String(recordId)))
    .then(theRow);
  return `It is not binding. You can accept, decline or counter it until ${atHome(recipient, expiresAt, DAY_AND_TIME)}.`;
};

const OFFER = { detail: describeOffer, action: 'See the offer' };
const VIEWING = { action: 'See the viewing' };
const CHAT = { action: 'Open the chat' };
const WHAT_A_CIRCLE_IS =
  "In a move circle, three or four owners each buy the next one's home, so that all can move at once. Nothing is binding.";
const CIRCLE = { action: 'See the circle' };

/** What a mail adds to a notice's headline. None of it is a member's words, amounts or address. */
export const WORDING: Record<NoticeKind, Wording> = {
  offerMade: OFFER,
  offerCountered: OFFER,
  offerExpiring: OFFER,
  offerAccepted: { detail: 'No contract exists yet, and no money should be paid.', action: 'See what comes next' },
  offerDeclined: { detail: 'You can talk it over, or make another offer.', ...CHAT },
  offerWithdrawn: CHAT,
  offerExpired: CHAT,
  passwordChanged: {
    detail: (ctx) => `If this wasn't you, reset your password from the sign-in screen and ${contactUs(ctx)}.`,
  },
  emailChanged: {
    detail: (ctx) => `From now on, you sign in with the new address. If this wasn't you, ${contactUs(ctx)}.`,
  },
  deletionRequested: { detail: describePurge },
  saleCalledOff: { detail: `This changes nothing in any contract signed outside ${APP_NAME}.`, action: 'See my move' },
  viewingProposed: { detail: 'You can accept it or suggest another time.', ...VIEWING },
  viewingConfirmed: VIEWING,
  viewingCancelled: CHAT,
  viewingTomorrow: { action: 'See the time and place' },
  identityVerified: { detail: 'You can now see your matches, connect and chat.', action: 'See my matches' },
  identityRejected: { detail: 'The app says why, and what to do next.', action: 'See why' },
  contactAssigned: { action: 'See who it is' },
  circleInvited: { detail: WHAT_A_CIRCLE_IS, ...CIRCLE },
  circleFormed: { detail: 'You can now chat with your buyer and your seller.', ...CIRCLE },
  circleBroken: { detail: "It can't go ahead as planned. There may be another circle to try.", ...CIRCLE },
  circleLapsed: {},
  message: { action: 'Read the message' },
  connected: { detail: 'You can chat, arrange a viewing and make offers.', ...CHAT },
  connectRequested: { detail: 'If you connect too, you can chat with each other.', action: 'See the request' },
  datesLapsing: {
    detail: 'Choose later dates, or other members will stop seeing your home.',
    action: 'Update my dates',
  },
  newFits: { action: 'See what fits' },
  newBuyers: { action: 'See my buyers' },
  newCircles: { detail: WHAT_A_CIRCLE_IS, action: 'See my circles' },
  staffQueues: { detail: describeQueues, action: 'Open Admin' },
};

export const SWITCH_NAMES: Record<NoticeSwitch, string> = {
  message: 'messages',
  offer: 'offers',
  connect: 'requests to connect',
  viewing: 'viewings',
  circle: 'move circles',
  identity: 'your identity check',
  team: 'your move team',
  dates: 'your moving dates',
  digest: 'what is new each morning',
};
