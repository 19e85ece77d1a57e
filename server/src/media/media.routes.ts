import { z } from 'zod';
import { defineRoute, type Route } from '../common/route.js';
import { idSchema } from '../common/schemas.js';
import { findSchema } from '../finds/finds.schemas.js';
import { getMediaFile, sendMediaFile } from './download.service.js';
import { createUploadSchema, mediaVariantSchema, uploadTargetSchema } from './media.schemas.js';
import { handleTusRequest, UPLOADS_PATH } from './tus.service.js';
import { completeUpload } from './upload-completion.service.js';
import { createUpload } from './upload.service.js';

const mediaParamsSchema = z.object({ mediaId: idSchema });
const uploadParamsSchema = z.object({ uploadId: idSchema });
const fileContent = { 'image/jpeg': {}, 'video/mp4': {} };

export const mediaRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/media/{mediaId}/upload',
    operationId: 'createUpload',
    summary: 'Get a tus upload target; the same byteSize returns the same resumable upload',
    params: mediaParamsSchema,
    body: createUploadSchema,
    response: uploadTargetSchema,
    handle: async ({ dependencies, session, params, body }) => {
      const { dataSource } = dependencies;
      const uploadId = await createUpload(dataSource, session, params.mediaId, body.byteSize);
      return { uploadUrl: `${UPLOADS_PATH}/${uploadId}` };
    },
  }),
  defineRoute({
    method: 'head',
    path: `${UPLOADS_PATH}/{uploadId}`,
    operationId: 'getUploadOffset',
    summary: 'Read the Upload-Offset of an upload (tus 1.0.0)',
    params: uploadParamsSchema,
    binary: { responses: { 200: { description: 'The Upload-Offset and Upload-Length headers' } } },
    handle: ({ dependencies, session, params, request, response }) =>
      handleTusRequest(dependencies, session, params.uploadId, request, response),
  }),
  defineRoute({
    method: 'patch',
    path: `${UPLOADS_PATH}/{uploadId}`,
    operationId: 'appendUploadBytes',
    summary: 'Append bytes at the Upload-Offset header (tus 1.0.0)',
    params: uploadParamsSchema,
    binary: {
      requestBody: { content: { 'application/offset+octet-stream': {} } },
      responses: { 204: { description: 'The new Upload-Offset header' } },
    },
    handle: ({ dependencies, session, params, request, response }) =>
      handleTusRequest(dependencies, session, params.uploadId, request, response),
  }),
  defineRoute({
    method: 'post',
    path: '/media/{mediaId}/complete',
    operationId: 'completeUpload',
    summary: 'Check and store an uploaded file; the last outstanding item publishes the find',
    params: mediaParamsSchema,
    response: findSchema,
    handle: ({ dependencies, session, params }) =>
      completeUpload(dependencies, session, params.mediaId),
  }),
  defineRoute({
    method: 'get',
    path: '/media/{mediaId}/{variant}',
    operationId: 'downloadMedia',
    summary: 'Download a photo, its thumbnail or a video, with Range support',
    params: mediaParamsSchema.extend({ variant: mediaVariantSchema }),
    binary: {
      responses: {
        200: { description: 'The file', content: fileContent },
        206: { description: 'The requested range', content: fileContent },
        416: { description: 'The range starts beyond the end of the file' },
      },
    },
    handle: async ({
      dependencies: { dataSource, storage },
      session,
      params,
      request,
      response,
    }) => {
      const file = await getMediaFile(dataSource.manager, session, params.mediaId, params.variant);
      await sendMediaFile(storage, file, request, response);
    },
  }),
];
