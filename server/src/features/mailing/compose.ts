import { APP_NAME, NOTICE_KINDS, NOTICE_RULES, NOTICE_SWITCHES, screenFor, type Person } from '@movematch/domain';
import type { AppContext } from '../../context';
import type { Mail } from '../../mail';
import { headlineOf } from '../notices';
import type { NoticeRow } from '../notices/tables';
import { asHtml, asText, type Letter } from './layout';
import type { Recipient } from './recipient';
import { unsubscribePath } from './unsubscribe';
import { SWITCH_NAMES, WORDING } from './wording';

export interface NamedNotice {
  notice: NoticeRow;
  other: Omit<Person, 'id'> | null;
}

const MAX_ITEMS = 20;
const NO_BANK_DETAILS = `${APP_NAME} never sends or asks for bank details. Don't act on any that arrive by email or message.`;
const NO_REPLIES = 'A reply to this email will not reach the other member. Please answer in the app.';
const LIST = new Intl.ListFormat('en-AU');

const linkTo = ({ config }: AppContext, path: string): string | undefined =>
  config.PUBLIC_URL && new URL(path, config.PUBLIC_URL).href;

async function toItem(
  ctx: AppContext,
  recipient: Recipient,
  { notice, other }: NamedNotice,
): Promise<Letter['items'][number]> {
  const { detail, action: label } = WORDING[notice.kind];
  const url = linkTo(ctx, screenFor(notice.kind, notice));
  return {
    headline: headlineOf(notice.kind, other),
    detail: typeof detail === 'function' ? await detail(ctx, notice, recipient) : detail,
    link: label && url ? { label, url } : undefined,
  };
}

const otherUpdates = (count: number): string => `${count} other ${count === 1 ? 'update' : 'updates'}`;

/** The most pressing first, and each line once. */
function inOrder(named: NamedNotice[]): NamedNotice[] {
  const byLine = new Map(named.map((one) => [`${one.notice.kind} ${one.notice.otherId}`, one]));
  const place = ({ notice }: NamedNotice): number => NOTICE_KINDS.indexOf(notice.kind);
  return [...byLine.values()].sort((one, other) => place(one) - place(other));
}

/** One mail for everything that a member has yet to hear. */
export async function compose(ctx: AppContext, recipient: Recipient, named: NamedNotice[]): Promise<Omit<Mail, 'to'>> {
  const ordered = inOrder(named);
  const items = await Promise.all(ordered.slice(0, MAX_ITEMS).map((one) => toItem(ctx, recipient, one)));
  const letter: Letter = { greeting: `Hello ${recipient.firstName},`, items, footnotes: [NO_BANK_DETAILS] };
  if (ordered.length > MAX_ITEMS)
    items.push({ headline: `See ${otherUpdates(ordered.length - MAX_ITEMS)} in the app` });
  if (named.some(({ notice }) => notice.conversationId)) letter.footnotes.unshift(NO_REPLIES);

  const switches = NOTICE_SWITCHES.filter((kind) =>
    named.some(({ notice }) => NOTICE_RULES[notice.kind].switch === kind),
  );
  const stopUrl = switches.length > 0 ? linkTo(ctx, unsubscribePath(ctx, recipient.id, switches)) : undefined;
  const topics = LIST.format(switches.map((kind) => SWITCH_NAMES[kind]));
  if (stopUrl) letter.footnotes.push({ label: `Stop emails about ${topics}`, url: stopUrl });
  else if (topics) letter.footnotes.push(`You can stop emails about ${topics} in the app's Settings.`);

  const more = ordered.length > 1 ? ` (and ${otherUpdates(ordered.length - 1)})` : '';
  return {
    subject: `${items[0]?.headline}${more}`,
    text: asText(letter),
    html: asHtml(letter),
    headers: {
      'Auto-Submitted': 'auto-generated',
      ...(stopUrl && {
        'List-Unsubscribe': { prepared: true, value: `<${stopUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      }),
    },
  };
}
