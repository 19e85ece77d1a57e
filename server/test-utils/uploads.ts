import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { buildMediaItem, createFleetWithFind } from './finds.js';
import { createPhoto } from './media-files.js';

export const TUS_HEADERS = { 'Tus-Resumable': '1.0.0' };
export const PATCH_HEADERS = { ...TUS_HEADERS, 'Content-Type': 'application/offset+octet-stream' };

/** Creates a fleet of two with a find whose one media `item` is not uploaded yet. */
export async function createPendingFind(server, kind = 'photo') {
  const item = buildMediaItem({ kind });
  return { item, ...(await createFleetWithFind(server, { media: [item] })) };
}

export function postUpload(server, user, item, byteSize) {
  return server.request(user).post(`/media/${item.id}/upload`).send({ byteSize });
}

export async function createUpload(server, user, item, byteSize) {
  return (await postUpload(server, user, item, byteSize).expect(200)).body.uploadUrl;
}

export function headUpload(server, user, uploadUrl) {
  return server.request(user).head(uploadUrl).set(TUS_HEADERS);
}

export async function getUploadOffset(server, user, uploadUrl) {
  return Number((await headUpload(server, user, uploadUrl).expect(200)).headers['upload-offset']);
}

export function patchUpload(server, user, uploadUrl, bytes, offset = 0) {
  const headers = { ...PATCH_HEADERS, 'Upload-Offset': String(offset) };
  return server.request(user).patch(uploadUrl).set(headers).send(bytes);
}

/**
 * Starts a PATCH of the whole `file` from `start`, and stalls after the byte before `end`.
 * `disconnect` closes the connection without discarding the bytes in transit.
 */
export async function startStalledPatch(server, user, uploadUrl, file, { start = 0, end }) {
  const request = http.request(server.url + uploadUrl, {
    method: 'PATCH',
    agent: false,
    headers: {
      ...PATCH_HEADERS,
      Authorization: `Bearer ${user.token}`,
      'Upload-Offset': start,
      'Content-Length': file.length - start,
    },
  });
  const status = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => null,
  );
  await new Promise(resolve => request.write(file.subarray(start, end), resolve));
  return {
    disconnect: () => request.socket.end(),
    finish: () => {
      request.end(file.subarray(end));
      return status;
    },
  };
}

export function postComplete(server, user, item) {
  return server.request(user).post(`/media/${item.id}/complete`);
}

/** Sends all of `file` and returns the response to the completion request. */
export async function uploadFile(server, user, item, file) {
  const uploadUrl = await createUpload(server, user, item, file.length);
  await patchUpload(server, user, uploadUrl, file).expect(204);
  return postComplete(server, user, item);
}

/** Creates a fleet of two with a find that is published with `file`, by default a photo. */
export async function createPublishedMedia(server, file?: Buffer, kind = 'photo') {
  const fleet = await createPendingFind(server, kind);
  const response = await uploadFile(
    server,
    fleet.author,
    fleet.item,
    file ?? (await createPhoto()),
  );
  if (!response.ok) {
    throw new Error(`The upload was refused: ${response.text}`);
  }
  return { ...fleet, find: response.body };
}

export function downloadMedia(server, user, item, variant = 'full') {
  return server.request(user).get(`/media/${item.id}/${variant}`).responseType('blob');
}

/** Returns the names of the files in the server's media directory. */
export async function listStoredFiles(server) {
  const directory = path.resolve(server.dependencies.config.MEDIA_DIRECTORY);
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
