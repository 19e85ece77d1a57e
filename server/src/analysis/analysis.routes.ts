import { createDisconnectSignal } from '../ai/ai-feature.js';
import { defineRoute, type Route } from '../common/route.js';
import { photoAnalysisRequestSchema, photoAnalysisSchema } from './analysis.schemas.js';
import { analysePhoto } from './analysis.service.js';

export const analysisRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/photo-analyses',
    operationId: 'analysePhoto',
    summary: 'Suggest the fields of a find from a photo',
    bodyLimit: '5mb',
    body: photoAnalysisRequestSchema,
    response: photoAnalysisSchema,
    handle: ({ dependencies, session, body, response }) =>
      analysePhoto(
        { dependencies, userId: session.userId, signal: createDisconnectSignal(response) },
        body,
      ),
  }),
];
