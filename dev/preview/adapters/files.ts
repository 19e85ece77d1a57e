import axios from 'axios';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { FileSystem } from '../../../src/adapters/files';

const DOCUMENTS_URI = 'file:///documents/';
const fileStore = createStore('quayside-files', 'files');

async function readFile(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, fileStore);
  if (!blob) {
    throw new Error(`File ${path} does not exist.`);
  }
  return blob;
}

/** Reads a stored file by its `file:` URI, or a temporary one by its `blob:` URI. */
export async function readLocalUri(uri: string): Promise<Blob> {
  return uri.startsWith(DOCUMENTS_URI)
    ? readFile(uri.slice(DOCUMENTS_URI.length))
    : (await fetch(uri)).blob();
}

async function listPathsUnder(directory: string): Promise<string[]> {
  return (await keys<string>(fileStore)).filter(path => path.startsWith(`${directory}/`));
}

export const files: FileSystem = {
  getUri: path => DOCUMENTS_URI + path,

  async importFile(temporaryUri, path) {
    await set(path, await readLocalUri(temporaryUri), fileStore);
    URL.revokeObjectURL(temporaryUri);
  },

  getByteSize: async path => (await get<Blob>(path, fileStore))?.size ?? null,

  async readBase64(path) {
    const bytes = new Uint8Array(await (await readFile(path)).arrayBuffer());
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  },

  writeText: (path, text) => set(path, new Blob([text]), fileStore),

  async listDirectory(directory) {
    const paths = await listPathsUnder(directory);
    return [...new Set(paths.map(path => path.slice(directory.length + 1).replace(/\/.*/, '')))];
  },

  remove: async path => delMany([path, ...(await listPathsUnder(path))], fileStore),

  async uploadSlice({ url, headers, path, start, end, signal, onProgress }) {
    const slice = (await readFile(path)).slice(start, end);
    const { status, data } = await axios.patch<string>(url, slice, {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: event => onProgress(event.loaded),
    });
    return { status, body: data };
  },

  async download({ url, headers, path, signal }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (response.status === 200) {
      await set(path, await response.blob(), fileStore);
    }
    return response.status;
  },
};
