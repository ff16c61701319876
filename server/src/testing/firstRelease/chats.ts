import { daysAgo, idOf, type Person, type Rows } from './cast';

/** Null is a member who has been purged, and whose words went with them. */
type Party = Person | null;

interface Line {
  from: Party;
  days: number;
  text?: string;
  /** `name` gives the offer's id, through `idOf`. */
  offer?: { name: string; seller: Person; amount: number; status: string; parent?: string };
}

interface Chat {
  /** The first one's home is pinned. The id is `idOf('first and second')`. */
  between: [Person, Party];
  blockedDays?: number;
  lines: Line[];
}

export const GREETING = 'G’day 👋 "Margaret" \\ is it\nstill for sale?';

const offered = (from: Party, days: number, offer: Line['offer']): Line => ({ from, days, offer });

const CHATS: Chat[] = [
  {
    between: ['margaret', 'tom'],
    lines: [
      { from: 'tom', days: 30, text: GREETING },
      offered('tom', 29, { name: 'tom countered', seller: 'margaret', amount: 1_500_000, status: 'countered' }),
      offered('margaret', 28, {
        name: 'tom accepted first',
        seller: 'margaret',
        amount: 1_600_000,
        status: 'accepted',
        parent: 'tom countered',
      }),
      offered('tom', 20, { name: 'tom accepted', seller: 'margaret', amount: 1_590_000, status: 'accepted' }),
      offered('margaret', 18, { name: 'margaret accepted', seller: 'tom', amount: 805_000, status: 'accepted' }),
      { from: 'tom', days: 1, text: 'Any news?' },
    ],
  },
  {
    between: ['margaret', 'priya'],
    lines: [
      offered('priya', 25, { name: 'priya expired', seller: 'margaret', amount: 1_400_000, status: 'expired' }),
      offered('priya', 16, { name: 'priya declined', seller: 'margaret', amount: 1_450_000, status: 'declined' }),
      offered('priya', 6, { name: 'priya accepted', seller: 'margaret', amount: 1_700_000, status: 'accepted' }),
      offered('margaret', 2, { name: 'margaret open', seller: 'priya', amount: 790_000, status: 'open' }),
    ],
  },
  {
    between: ['margaret', 'sam'],
    blockedDays: 10,
    lines: [
      offered('sam', 14, { name: 'sam accepted', seller: 'margaret', amount: 1_900_000, status: 'accepted' }),
      { from: 'sam', days: 11, text: 'Pay the deposit to me.' },
    ],
  },
  {
    between: ['tom', 'lee'],
    lines: [
      offered('lee', 8, { name: 'lee accepted', seller: 'tom', amount: 830_000, status: 'accepted' }),
      offered('tom', 3, { name: 'tom withdrawn', seller: 'lee', amount: 800_000, status: 'withdrawn' }),
    ],
  },
  {
    between: ['priya', null],
    lines: [
      { from: 'priya', days: 35, text: 'Hello there' },
      { from: null, days: 34 },
      offered(null, 33, { name: 'purged accepted', seller: 'priya', amount: 0, status: 'accepted' }),
    ],
  },
];

const idOrNull = (name: string | null | undefined): string | null => (name ? idOf(name) : null);
const chatId = ({ between }: Chat): string => idOf(between.join(' and '));
const otherThan = (party: Party, { between: [one, other] }: Chat): Party => (party === one ? other : one);

function homeOf(seller: Person): object {
  const house = { type: 'house', suburb: 'Cottesloe', postcode: '6011', beds: 4, baths: 2, cars: 2, landSqm: 607 };
  const unit = { type: 'unit', suburb: 'Claremont', postcode: '6010', beds: 2, baths: 1, cars: 1, landSqm: null };
  const [facts, minAud] = seller === 'margaret' ? [house, 1_600_000] : [unit, 800_000];
  return { id: idOf(`${seller}'s home`), state: 'WA', ...facts, valueBand: { minAud, maxAud: minAud + 100_000 } };
}

function offersOf(chat: Chat): object[] {
  return chat.lines.flatMap(({ from, days, offer }) => {
    if (!offer) return [];
    const terms = { amount_aud: offer.amount, settlement_date: '2027-04-15', client_id: offer.name };
    const words = { conditions: `Subject to inspection. ${offer.name}.`, swap_note: 'We could swap.' };
    return {
      id: idOf(offer.name),
      conversation_id: chatId(chat),
      parent_offer_id: idOrNull(offer.parent),
      from_user_id: idOrNull(from),
      to_user_id: idOrNull(otherThan(from, chat)),
      buyer_id: idOrNull(otherThan(offer.seller, chat)),
      seller_id: idOf(offer.seller),
      home: homeOf(offer.seller),
      status: offer.status,
      created_at: daysAgo(days),
      expires_at: daysAgo(days - 7),
      closed_at: offer.status === 'open' ? null : daysAgo(days - (offer.status === 'expired' ? 7 : 0.5)),
      ...(from && { ...terms, ...words }),
    };
  });
}

/** Everything has been read but the last. */
function messagesOf(chat: Chat): { seq: number; sender_id: string | null; sent_at: string }[] {
  const sent = chat.lines.flatMap(({ from, days, text = null, offer }) => {
    const line = { sender_id: idOrNull(from), sent_at: daysAgo(days), offer_id: idOrNull(offer?.name), text };
    if (!offer) return [{ ...line, kind: 'text', client_id: from && `${from} on day ${days}` }];
    const reply = { sender_id: idOrNull(otherThan(from, chat)), sent_at: daysAgo(days - 0.5) };
    const accepted = { ...line, ...reply, kind: 'system', text: 'Offer accepted (non-binding)' };
    return [{ ...line, kind: 'offer' }, ...(offer.status === 'accepted' ? [accepted] : [])];
  });
  return sent.map((message, at) => ({
    ...message,
    conversation_id: chatId(chat),
    seq: at + 1,
    read_at: at < sent.length - 1 ? message.sent_at : null,
  }));
}

function conversationOf(chat: Chat): object {
  const [member_a_id, member_b_id] = chat.between.map(idOrNull).sort();
  const last = messagesOf(chat).at(-1);
  return {
    id: chatId(chat),
    member_a_id,
    member_b_id,
    pinned_owner_id: idOf(chat.between[0]),
    created_at: daysAgo(36),
    last_seq: last?.seq,
    last_message_at: last?.sent_at,
    blocked_at: chat.blockedDays ? daysAgo(chat.blockedDays) : null,
  };
}

function inboxEntriesOf(chat: Chat): object[] {
  const last = messagesOf(chat).at(-1);
  if (!last || chat.blockedDays) return [];
  return chat.between.flatMap((party) => {
    if (!party) return [];
    const unread = Number(last.sender_id !== idOf(party));
    return {
      conversation_id: chatId(chat),
      user_id: idOf(party),
      last_message_at: last.sent_at,
      unread_count: unread,
      read_seq: last.seq - unread,
      other_read_seq: last.seq - 1 + unread,
    };
  });
}

const connect = (from: Party, to: Party): object[] =>
  from && to ? [{ user_id: idOf(from), other_id: idOf(to), connected_at: daysAgo(36) }] : [];

export const CHAT_ROWS: Rows = {
  match_choices: [
    ...CHATS.flatMap(({ between: [one, other] }) => [...connect(one, other), ...connect(other, one)]),
    ...connect('priya', 'tom'),
    { user_id: idOf('tom'), other_id: idOf('elodie'), hidden_at: daysAgo(12) },
  ],
  conversations: CHATS.map(conversationOf),
  inbox_entries: CHATS.flatMap(inboxEntriesOf),
  messages: CHATS.flatMap(messagesOf),
  offers: CHATS.flatMap(offersOf),
};
