import {
  APP_NAME,
  formatDate,
  purgeDate,
  QUEUE_COUNT_CAP,
  todayIn,
  type NoticeKind,
  type NoticeSwitch,
  type QueueCounts,
} from '@movematch/domain';
import type { AppContext } from '../../context';
import { countQueues } from '../moderation';
import type { NoticeRow } from '../notices/tables';

interface Wording {
  detail?: string | ((ctx: AppContext, notice: NoticeRow) => string | Promise<string>);
  /** The words on its link. */
  action?: string;
}

const contactUs = ({ config }: AppContext): string =>
  `contact us at once${config.SUPPORT_CONTACT ? ` at ${config.SUPPORT_CONTACT}` : ''}`;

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

function describePurge(_ctx: AppContext, { createdAt }: NoticeRow): string {
  const day = (isHeld: boolean): string => formatDate(todayIn('NSW', purgeDate(createdAt, isHeld)));
  return `Your account is closed. We will erase the rest of your data on ${day(false)}, or by ${day(true)} if we must first look into a report.`;
}

const OFFER = {
  detail: 'It is not binding. You have 7 days from when it was made to answer.',
  action: 'See the offer',
};
const VIEWING = { action: 'See the viewing' };
const CHAT = { action: 'Open the chat' };
const CIRCLE = { action: 'See the circle' };

/** What a mail adds to a notice's headline. None of it is a member's words, amounts or address. */
export const WORDING: Record<NoticeKind, Wording> = {
  offerMade: OFFER,
  offerCountered: OFFER,
  offerExpiring: { detail: 'You can accept, decline or counter it until then.', action: 'See the offer' },
  offerAccepted: { detail: 'No contract exists yet, and no money should be paid.', action: 'See what comes next' },
  offerDeclined: CHAT,
  offerWithdrawn: CHAT,
  passwordChanged: {
    detail: (ctx) => `If this wasn't you, reset your password from the sign-in screen and ${contactUs(ctx)}.`,
  },
  emailChanged: { detail: (ctx) => `You now sign in with the new address. If this wasn't you, ${contactUs(ctx)}.` },
  deletionRequested: { detail: describePurge },
  saleCalledOff: { detail: `This changes nothing in any contract signed outside ${APP_NAME}.`, action: 'See my move' },
  viewingProposed: { detail: 'You can accept it or suggest another time.', ...VIEWING },
  viewingConfirmed: VIEWING,
  viewingCancelled: CHAT,
  viewingTomorrow: { action: 'See the time and place' },
  identityVerified: { detail: 'You can now see your matches, connect and chat.', action: 'See my matches' },
  identityRejected: { action: 'See why' },
  contactAssigned: { action: 'See who it is' },
  circleInvited: { detail: "Each owner in it would buy the next one's home. Nothing is binding.", ...CIRCLE },
  circleFormed: { detail: 'You can now chat with your buyer and your seller.', ...CIRCLE },
  circleBroken: { detail: 'You keep your chats, and there may be another circle to try.', ...CIRCLE },
  circleLapsed: {},
  message: { action: 'Read it' },
  connected: CHAT,
  connectRequested: { action: 'See the request' },
  datesLapsing: { detail: 'After your latest date, you stop appearing in matches.', action: 'Update my dates' },
  newFits: { action: 'See what fits' },
  newBuyers: { action: 'See my buyers' },
  newCircles: { action: 'See my circles' },
  staffQueues: { detail: describeQueues, action: 'Open Admin' },
};

export const SWITCH_NAMES: Record<NoticeSwitch, string> = {
  message: 'messages',
  offer: 'offers and sales',
  connect: 'requests to connect',
  viewing: 'viewings',
  circle: 'move circles',
  identity: 'your identity check',
  team: 'your move team',
  dates: 'your moving dates',
  digest: 'what is new each morning',
};
