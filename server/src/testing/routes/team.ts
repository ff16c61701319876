import { randomUUID } from 'node:crypto';
import { teamRoutes, teamStaffRoutes } from '@movematch/domain';
import { ASSIGNED_CONTACT } from '../fullLife';
import { about, sending, shortPage, type Prepare, type RouteCase } from './examples';
import { MEMBERS, OWNER, STAFF } from './outcomes';

const onRequest = about((scenes) => scenes.assignedRequest());

const forgettingContact: Prepare = async (scenes) => {
  const params = await scenes.assignedRequest();
  const { suggestions } = await scenes.stage.staff.call(teamStaffRoutes.teamRequest, { params });
  return { params: { id: suggestions[0]?.id ?? randomUUID() } };
};

export const teamCases: RouteCase[] = [
  [teamRoutes.overview, MEMBERS],
  [teamRoutes.setFinance, MEMBERS, sending({ mode: 'broker' })],
  [teamRoutes.requests, MEMBERS],
  [teamRoutes.submitRequest, MEMBERS, sending({ kind: 'settlementFind' })],
  [teamRoutes.editRequest, OWNER, onRequest('member', () => ({ note: 'Mornings' }))],
  [teamRoutes.cancelRequest, OWNER, onRequest('member')],
  [teamRoutes.askForSomeoneElse, OWNER, onRequest('member', ({ version }) => ({ version }))],
  [teamRoutes.chooseAgent, OWNER, onRequest('member', ({ version }) => ({ version }))],
  [teamRoutes.saveAgent, MEMBERS, sending(ASSIGNED_CONTACT)],
  [teamRoutes.agent, MEMBERS],
  [teamRoutes.removeAgent, MEMBERS],
  [teamRoutes.saveBuyingAgent, MEMBERS, sending(ASSIGNED_CONTACT)],
  [teamRoutes.removeBuyingAgent, MEMBERS],
  [teamStaffRoutes.teamRequests, STAFF, shortPage],
  [teamStaffRoutes.teamRequest, STAFF, onRequest('staff')],
  [
    teamStaffRoutes.changeTeamRequest,
    STAFF,
    onRequest('staff', ({ version }) => ({ version, status: 'contactAssigned', contact: ASSIGNED_CONTACT })),
  ],
  [teamStaffRoutes.forgetTeamContact, STAFF, forgettingContact],
];
