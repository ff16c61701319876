import { offerRoutes } from '@movematch/domain';
import { offerInput } from '../offers';
import { about, onNewChat, onChat, type RouteCase } from './examples';
import { IN_CHAT } from './outcomes';

const onOffer = about((scenes) => scenes.openOffer().then((made) => ({ ...made, id: made.offer.id })));

export const offersCases: RouteCase[] = [
  [offerRoutes.list, IN_CHAT, onChat('other')],
  [offerRoutes.read, IN_CHAT, onOffer('other')],
  [offerRoutes.make, IN_CHAT, onNewChat('member', () => offerInput())],
  [offerRoutes.counter, IN_CHAT, onOffer('other', () => offerInput())],
  [offerRoutes.decline, IN_CHAT, onOffer('other')],
  [offerRoutes.withdraw, IN_CHAT, onOffer('member')],
];
