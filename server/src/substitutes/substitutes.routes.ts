import { z } from 'zod';
import { createDisconnectSignal } from '../ai/ai-feature.js';
import { defineRoute, type Route } from '../common/route.js';
import { idSchema } from '../common/schemas.js';
import {
  substituteHistorySchema,
  substituteResultSchema,
  substitutesRequestSchema,
  updateSubstituteResultRequestSchema,
} from './substitutes.schemas.js';
import { getSubstituteHistory, setResultFind, suggestSubstitutes } from './substitutes.service.js';

export const substituteRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/substitutes',
    operationId: 'suggestSubstitutes',
    summary: 'Suggest 3 to 5 substitutes for an ingredient',
    body: substitutesRequestSchema,
    response: substituteResultSchema,
    handle: ({ dependencies, session, body, response }) =>
      suggestSubstitutes(
        { dependencies, userId: session.userId, signal: createDisconnectSignal(response) },
        body,
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/substitutes',
    operationId: 'getSubstituteHistory',
    summary: "List the user's recent and saved results, with the remaining quota",
    response: substituteHistorySchema,
    handle: ({ dependencies, session }) => getSubstituteHistory(dependencies, session),
  }),
  defineRoute({
    method: 'patch',
    path: '/substitutes/{id}',
    operationId: 'updateSubstituteResult',
    summary: 'Save a result as a private note on a find, or detach it',
    params: z.object({ id: idSchema }),
    body: updateSubstituteResultRequestSchema,
    response: substituteResultSchema,
    handle: ({ dependencies, session, params, body }) =>
      setResultFind(dependencies.dataSource.manager, session, params.id, body.findId),
  }),
];
