import type { Circle, CircleHome, CircleMember } from '@movematch/domain';
import { i18n } from '@/i18n';
import type { Tone } from '@/ui';

const homeText = (home: CircleHome | undefined): string =>
  home
    ? i18n.t('circles.home', { type: i18n.t(`common.home.type.${home.type}`).toLowerCase(), suburb: home.suburb })
    : '';

const nameOf = (member: CircleMember | undefined): string => member?.firstName ?? i18n.t('circles.unnamed');

export function sentenceFor({ members }: Circle): string {
  const names = { seller: nameOf(members[1]), middle: nameOf(members[2]), buyer: nameOf(members.at(-1)) };
  const ends = i18n.t('circles.sentence.ends', { ...names, home: homeText(members[1]?.home) });
  return `${ends} ${i18n.t(members.length === 3 ? 'circles.sentence.three' : 'circles.sentence.four', names)}`;
}

/** The purchase by the member at `place`. */
export function linkText({ members }: Circle, place: number): string {
  const seller = members[place + 1];
  const buyer = members[place]?.firstName ?? i18n.t('circles.unnamedFirst');
  if (!seller) return i18n.t('circles.links.buysMine', { buyer });
  if (!seller.home) return i18n.t('circles.links.buysUnnamed', { buyer });
  const words = { buyer, seller: nameOf(seller), home: homeText(seller.home) };
  return i18n.t(place === 0 ? 'circles.links.iBuy' : 'circles.links.buys', words);
}

export function statusTag({
  status,
  iJoined,
  joinedCount,
  keptCount,
  members,
}: Circle): { label: string; tone: Tone } | null {
  const counts = { joined: joinedCount, size: members.length };
  if (status === 'suggested')
    return keptCount > 0 ? { label: i18n.t('circles.status.keeps', { count: keptCount }), tone: 'info' } : null;
  if (status === 'forming')
    return { label: i18n.t(iJoined ? 'circles.status.waiting' : 'circles.status.invited', counts), tone: 'info' };
  return status === 'formed' ? { label: i18n.t('circles.status.formed'), tone: 'good' } : null;
}
