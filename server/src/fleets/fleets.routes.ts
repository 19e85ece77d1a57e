import { assertFleetMember } from '../auth/authentication.js';
import { consumeRateLimit, getClientNetwork, type RateLimit } from '../common/rate-limit.js';
import { defineRoute, type Route } from '../common/route.js';
import { getFleetDetails } from './fleet-details.js';
import {
  createFleetSchema,
  fleetParamsSchema,
  fleetSchema,
  joinFleetSchema,
  memberParamsSchema,
  updateFleetSchema,
} from './fleets.schemas.js';
import { createFleet, deleteFleet, replaceInviteCode, updateFleet } from './fleets.service.js';
import { joinFleet, removeMember } from './memberships.service.js';

const JOINS_PER_USER: RateLimit = { name: 'join-user', requestCount: 10, windowSeconds: 900 };
const JOINS_PER_IP: RateLimit = { name: 'join-ip', requestCount: 600, windowSeconds: 3600 };

export const fleetRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/fleets',
    operationId: 'createFleet',
    summary: 'Create a fleet owned by the signed-in user',
    body: createFleetSchema,
    response: fleetSchema,
    status: 201,
    handle: ({ dependencies, session, body }) =>
      createFleet(dependencies.dataSource, session.userId, body.name),
  }),
  defineRoute({
    method: 'post',
    path: '/fleets/join',
    operationId: 'joinFleet',
    summary: 'Join the fleet that has an invite code',
    body: joinFleetSchema,
    response: fleetSchema,
    handle: async ({ dependencies: { dataSource }, session, body, request }) => {
      await consumeRateLimit(dataSource, JOINS_PER_USER, session.userId);
      await consumeRateLimit(dataSource, JOINS_PER_IP, getClientNetwork(request));
      return joinFleet(dataSource, session.userId, body.inviteCode);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/fleets/{fleetId}',
    operationId: 'getFleet',
    summary: 'Read a fleet with its members',
    params: fleetParamsSchema,
    response: fleetSchema,
    handle: ({ dependencies, session, params }) => {
      assertFleetMember(session, params.fleetId);
      return getFleetDetails(dependencies.dataSource.manager, params.fleetId, session.userId);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/fleets/{fleetId}',
    operationId: 'updateFleet',
    summary: 'Rename a fleet or transfer it to another member',
    params: fleetParamsSchema,
    body: updateFleetSchema,
    response: fleetSchema,
    handle: ({ dependencies, session: { userId }, params: { fleetId }, body }) =>
      updateFleet(dependencies.dataSource, { fleetId, userId }, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/fleets/{fleetId}',
    operationId: 'deleteFleet',
    summary: 'Delete a fleet with all of its finds and media',
    params: fleetParamsSchema,
    handle: ({ dependencies, session: { userId }, params: { fleetId } }) =>
      deleteFleet(dependencies, { fleetId, userId }),
  }),
  defineRoute({
    method: 'post',
    path: '/fleets/{fleetId}/invite-code',
    operationId: 'replaceInviteCode',
    summary: 'Replace the invite code',
    params: fleetParamsSchema,
    response: fleetSchema,
    handle: ({ dependencies, session: { userId }, params: { fleetId } }) =>
      replaceInviteCode(dependencies.dataSource, { fleetId, userId }),
  }),
  defineRoute({
    method: 'delete',
    path: '/fleets/{fleetId}/members/{userId}',
    operationId: 'removeFleetMember',
    summary: 'Remove a member and replace the invite code, or leave with the own user id',
    params: memberParamsSchema,
    handle: ({ dependencies, session, params }) =>
      removeMember(
        dependencies,
        { fleetId: params.fleetId, userId: session.userId },
        params.userId,
      ),
  }),
];
