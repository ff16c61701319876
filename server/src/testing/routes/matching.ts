import { matchRoutes } from '@movematch/domain';
import { about, type Prepare, type RouteCase } from './examples';
import { IN_MATCH, MEMBERS } from './outcomes';

const onMatch = about((scenes) => scenes.waitingMatch());

const unhiding: Prepare = async (scenes) => {
  const { member, id } = await scenes.waitingMatch();
  return { client: member, params: { id: (await member.call(matchRoutes.hide, { params: { id } })).id } };
};

export const matchingCases: RouteCase[] = [
  [matchRoutes.list, MEMBERS],
  [matchRoutes.counts, MEMBERS],
  [matchRoutes.suggestions, MEMBERS],
  [matchRoutes.detail, IN_MATCH, onMatch('other')],
  [matchRoutes.connect, IN_MATCH, onMatch('other')],
  [matchRoutes.withdraw, IN_MATCH, onMatch('member')],
  [matchRoutes.hide, IN_MATCH, onMatch('other')],
  [matchRoutes.unhide, IN_MATCH, unhiding],
];
