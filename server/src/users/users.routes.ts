import { defineRoute, type Route } from '../common/route.js';
import { deleteAccount } from './account-deletion.service.js';
import { updateUserSchema, userSchema } from './users.schemas.js';
import { getUserProfile, updateUserProfile } from './users.service.js';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Read the signed-in user',
    response: userSchema,
    handle: ({ dependencies, session }) =>
      getUserProfile(dependencies.dataSource.manager, session.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Change the display name or theme',
    body: updateUserSchema,
    response: userSchema,
    handle: ({ dependencies, session, body }) =>
      updateUserProfile(dependencies.dataSource.manager, session.userId, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteCurrentUser',
    summary: 'Delete the account with its finds, media, visits, history and sessions',
    handle: ({ dependencies, session }) => deleteAccount(dependencies, session.userId),
  }),
];
