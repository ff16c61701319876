import { z } from 'zod';
import { defineRoutes } from '../api/route';
import { doneSchema, idParams, pageQueryFields, pageSchema } from '../api/shapes';
import { FINANCE_MODES } from '../profile/property';
import { choice } from '../values/text';
import { contactInputSchema, settlementAgentSchema } from './contacts';
import { moveOutlineSchema, offerOutlineSchema } from './move';
import {
  newRequestSchema,
  requestDetailsSchema,
  seenVersionSchema,
  someoneElseSchema,
  switchConfirmedSchema,
  teamRequestSchema,
} from './requests';

const moveTeamSchema = z.object({
  agent: settlementAgentSchema.nullable(),
  /** For buying in another state. Without one, `agent` handles both. */
  buyingAgent: settlementAgentSchema.nullable(),
  financeMode: z.enum(FINANCE_MODES),
  /** Null until onboarding has been saved. */
  move: moveOutlineSchema.nullable(),
  acceptedOffers: z.array(offerOutlineSchema),
  /** The open request of each kind or, failing that, the last one. */
  latest: z.object({
    broker: teamRequestSchema.nullable(),
    settlementFind: teamRequestSchema.nullable(),
    buyingAgentFind: teamRequestSchema.nullable(),
    agentAssist: teamRequestSchema.nullable(),
  }),
});
export type MoveTeam = z.infer<typeof moveTeamSchema>;

const ownAgentSchema = contactInputSchema.extend({ switchConfirmed: switchConfirmedSchema });

export const teamRoutes = defineRoutes('team', {
  overview: {
    method: 'GET',
    path: '/me/team',
    access: 'member',
    summary: 'My settlement agent, finance choice and latest request of each kind',
    response: moveTeamSchema,
  },
  setFinance: {
    method: 'PUT',
    path: '/me/team/finance',
    access: 'member',
    summary: 'Choose the partner broker, which opens a request, or cash',
    body: z.object({ mode: choice(FINANCE_MODES) }),
    response: moveTeamSchema,
  },
  requests: {
    method: 'GET',
    path: '/me/team-requests',
    access: 'member',
    summary: 'My requests, newest first',
    query: z.object(pageQueryFields),
    response: pageSchema(teamRequestSchema),
  },
  submitRequest: {
    method: 'POST',
    path: '/me/team-requests',
    access: 'member',
    summary: 'Ask for help. Safe to repeat. Asking for a settlement agent removes the one I have',
    body: newRequestSchema,
    response: teamRequestSchema,
  },
  editRequest: {
    method: 'PUT',
    path: '/me/team-requests/:id',
    access: 'member',
    summary: 'Change the note and phone number of an open request',
    params: idParams,
    body: requestDetailsSchema,
    response: teamRequestSchema,
  },
  cancelRequest: {
    method: 'POST',
    path: '/me/team-requests/:id/cancel',
    access: 'member',
    summary: 'Close my request. Safe to repeat',
    params: idParams,
    response: teamRequestSchema,
  },
  askForSomeoneElse: {
    method: 'POST',
    path: '/me/team-requests/:id/someone-else',
    access: 'member',
    summary: 'Pass over the assigned contact and return the request to staff',
    params: idParams,
    body: someoneElseSchema,
    response: teamRequestSchema,
  },
  chooseAgent: {
    method: 'POST',
    path: '/me/team-requests/:id/use-agent',
    access: 'member',
    summary: 'Make the assigned contact my settlement agent and close the request',
    params: idParams,
    body: seenVersionSchema,
    response: settlementAgentSchema,
  },
  agent: {
    method: 'GET',
    path: '/me/settlement-agent',
    access: 'member',
    summary: 'My settlement agent, or null',
    response: settlementAgentSchema.nullable(),
  },
  saveAgent: {
    method: 'PUT',
    path: '/me/settlement-agent',
    access: 'member',
    summary: 'Save my own settlement agent, which closes an open request to find one',
    body: ownAgentSchema,
    response: settlementAgentSchema,
  },
  removeAgent: {
    method: 'DELETE',
    path: '/me/settlement-agent',
    access: 'member',
    summary: 'Remove my settlement agent. Safe to repeat',
    response: doneSchema,
  },
  saveBuyingAgent: {
    method: 'PUT',
    path: '/me/settlement-agent/buying',
    access: 'member',
    summary: 'Save my own agent for buying in another state, which closes an open request to find one',
    body: ownAgentSchema,
    response: settlementAgentSchema,
  },
  removeBuyingAgent: {
    method: 'DELETE',
    path: '/me/settlement-agent/buying',
    access: 'member',
    summary: 'Remove my agent for buying in another state. Safe to repeat',
    response: doneSchema,
  },
});
