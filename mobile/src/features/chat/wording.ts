import type { Conversation, HomeSummary, Message } from '@movematch/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { i18n } from '@/i18n';
import { memberName } from '@/lib';

export function nameOf({ other }: Pick<Conversation, 'other'>): string {
  return memberName(other);
}

/** "Bob's home", "Bob's home, under offer" or, when the sale is between these two, "Under offer to you". */
export function whoseHome({ ownerId, homeState }: HomeSummary, { other }: Conversation, isAgreedHere: boolean): string {
  const isTheirs = ownerId === other?.id;
  const name = other?.firstName;
  const whose = isTheirs ? i18n.t('chat.theirHome', { name }) : i18n.t('chat.myHome');
  if (homeState === 'forSale') return whose;
  if (isAgreedHere && name) return i18n.t(`chat.agreed.${homeState}.${isTheirs ? 'toMe' : 'toThem'}`, { name });
  return i18n.t(`chat.homeState.${homeState}`, { whose });
}

export function clockTime(instant: string): string {
  return format(instant, 'h:mm aaa');
}

/** "Today", "Yesterday" or "Monday 4 January". */
export function dayHeading(instant: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) return i18n.t('chat.today');
  if (daysAgo === 1) return i18n.t('chat.yesterday');
  return format(instant, isSameYear(instant, now) ? 'EEEE d MMMM' : 'd MMMM yyyy');
}

/** "3:05 pm", "Yesterday" or "4 Jan". */
export function shortAge(instant: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, instant);
  if (daysAgo <= 0) return clockTime(instant);
  if (daysAgo === 1) return i18n.t('chat.yesterday');
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy');
}

export function previewOf(message: Message | null, myId: string): string {
  if (!message) return i18n.t('chat.preview.none');
  if (message.senderId === null) return i18n.t('chat.erased');
  const isMine = message.senderId === myId;
  if (message.kind === 'offer') return i18n.t(isMine ? 'chat.preview.myOffer' : 'chat.preview.theirOffer');
  const text = (message.text ?? '').replace(/\s+/g, ' ').trim();
  return isMine && message.kind === 'text' ? i18n.t('chat.preview.mine', { text }) : text;
}
