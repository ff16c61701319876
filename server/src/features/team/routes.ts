import { DONE, teamRoutes as routes, teamStaffRoutes as staffRoutes } from '@movematch/domain';
import { handle } from '../../http/endpoint';
import { chooseAssignedAgent, readAgent, removeAgent, saveOwnAgent } from './agent';
import {
  askForSomeoneElse,
  cancelRequest,
  chooseFinance,
  editRequest,
  listRequests,
  submitRequest,
} from './memberRequests';
import { readMoveTeam } from './overview';
import { readQueue } from './queue';
import { changeRequest, readRequestFile } from './staffWork';
import { forgetContact } from './suggestions';

export const endpoints = [
  handle(routes.overview, ({ ctx, caller }) => readMoveTeam(ctx, caller.id)),
  handle(routes.setFinance, ({ ctx, caller, body }) =>
    chooseFinance(ctx, caller.id, body.mode).then(() => readMoveTeam(ctx, caller.id)),
  ),
  handle(routes.requests, ({ ctx, caller, query }) => listRequests(ctx, caller.id, query)),
  handle(routes.submitRequest, ({ ctx, caller, body }) => submitRequest(ctx, caller.id, body)),
  handle(routes.editRequest, ({ ctx, caller, params, body }) => editRequest(ctx, caller.id, params.id, body)),
  handle(routes.cancelRequest, ({ ctx, caller, params }) => cancelRequest(ctx, caller.id, params.id)),
  handle(routes.askForSomeoneElse, ({ ctx, caller, params, body }) =>
    askForSomeoneElse(ctx, caller.id, params.id, body),
  ),
  handle(routes.chooseAgent, ({ ctx, caller, params, body }) =>
    chooseAssignedAgent(ctx, caller.id, params.id, body.version),
  ),
  handle(routes.agent, ({ ctx, caller }) => readAgent(ctx, caller.id)),
  handle(routes.saveAgent, ({ ctx, caller, body }) => saveOwnAgent(ctx, caller.id, 'main', body)),
  handle(routes.removeAgent, ({ ctx, caller }) => removeAgent(ctx, caller.id, 'main').then(() => DONE)),
  handle(routes.saveBuyingAgent, ({ ctx, caller, body }) => saveOwnAgent(ctx, caller.id, 'buying', body)),
  handle(routes.removeBuyingAgent, ({ ctx, caller }) => removeAgent(ctx, caller.id, 'buying').then(() => DONE)),

  handle(staffRoutes.teamRequests, ({ ctx, query }) => readQueue(ctx, query)),
  handle(staffRoutes.teamRequest, ({ ctx, params }) => readRequestFile(ctx, params.id)),
  handle(staffRoutes.changeTeamRequest, ({ ctx, caller, params, body }) =>
    changeRequest(ctx, caller.id, params.id, body).then(() => readRequestFile(ctx, params.id)),
  ),
  handle(staffRoutes.forgetTeamContact, ({ ctx, caller, params }) =>
    forgetContact(ctx, caller.id, params.id).then(() => DONE),
  ),
];
