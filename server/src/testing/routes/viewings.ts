import { detailsRoutes, viewingRoutes, worksheetRoutes } from '@movematch/domain';
import { agreeSale } from '../sales';
import { arrangeViewing, askToView, TEST_ADDRESS, theirHomeId, viewingTime } from '../viewings';
import { about, onNewChat, sending, type RouteCase } from './examples';
import { IN_CHAT, MEMBERS, VERIFIED } from './outcomes';

const onTheirHome = about(async (scenes) => {
  const pair = await scenes.conversation();
  return { ...pair, homeId: await theirHomeId(pair.member, pair.id) };
});

const onProposal = about(async (scenes) => {
  const { member, other, id } = await scenes.conversation();
  return { member, other, id: (await askToView(member, id)).id };
});

const onConfirmed = about(async (scenes) => {
  const { member, other, id } = await scenes.conversation();
  return { member, other, id: (await arrangeViewing({ visitor: member, owner: other, conversationId: id })).id };
});

const SHARING = { legalName: 'Invented Member', phone: '0491 570 006', address: TEST_ADDRESS, agent: true };

const onSharedSale = about(async (scenes) => {
  // A home that is handed out again may be under offer already.
  const made = await scenes.conversation(await scenes.newcomer());
  await agreeSale(made.other, made.member, made.id);
  await made.other.call(detailsRoutes.change, { params: made, body: SHARING });
  return made;
});

export const viewingsCases: RouteCase[] = [
  [viewingRoutes.upcoming, VERIFIED],
  [viewingRoutes.read, IN_CHAT, onProposal('other')],
  [viewingRoutes.propose, IN_CHAT, onTheirHome('member', ({ homeId }) => ({ homeId, ...viewingTime() }))],
  [viewingRoutes.accept, IN_CHAT, onProposal('other', () => ({ version: 1, address: TEST_ADDRESS }))],
  [
    viewingRoutes.suggest,
    IN_CHAT,
    onProposal('other', () => ({ version: 1, address: TEST_ADDRESS, ...viewingTime(8) })),
  ],
  [viewingRoutes.cancel, IN_CHAT, onProposal('member')],
  [viewingRoutes.calendar, IN_CHAT, onConfirmed('member')],
  [detailsRoutes.read, IN_CHAT, onSharedSale('member')],
  [detailsRoutes.change, IN_CHAT, onNewChat('member', () => SHARING)],
  [detailsRoutes.brief, IN_CHAT, onSharedSale('member')],
  [worksheetRoutes.read, MEMBERS],
  [worksheetRoutes.save, MEMBERS, sending({ salePriceAud: 900_000, purchasePriceAud: 700_000, dutyAud: 25_000 })],
];
