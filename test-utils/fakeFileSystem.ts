import { randomUUID } from 'node:crypto';
import type { FileSystem } from '../src/adapters/files';
import type { FakeNetwork } from './fakeNetwork';

export class FakeFileSystem implements FileSystem {
  documentsUri = 'file:///documents';
  /** By path, relative to the documents directory. */
  readonly documents = new Map<string, Buffer>();
  /** By URI. */
  readonly temporaryFiles = new Map<string, Buffer>();

  constructor(private readonly network: FakeNetwork) {}

  createTemporaryFile(bytes: Buffer): string {
    const uri = `file:///cache/${randomUUID()}`;
    this.temporaryFiles.set(uri, bytes);
    return uri;
  }

  readUri(uri: string): Buffer {
    const bytes =
      this.temporaryFiles.get(uri) ?? this.documents.get(uri.replace(`${this.documentsUri}/`, ''));
    if (!bytes) {
      throw new Error(`File ${uri} does not exist.`);
    }
    return bytes;
  }

  getUri: FileSystem['getUri'] = path => `${this.documentsUri}/${path}`;

  importFile: FileSystem['importFile'] = async (temporaryUri, path) => {
    this.documents.set(path, this.readUri(temporaryUri));
    this.temporaryFiles.delete(temporaryUri);
  };

  getByteSize: FileSystem['getByteSize'] = async path => this.documents.get(path)?.length ?? null;

  readBase64: FileSystem['readBase64'] = async path =>
    this.readUri(this.getUri(path)).toString('base64');

  writeText: FileSystem['writeText'] = async (path, text) => {
    this.documents.set(path, Buffer.from(text));
  };

  listDirectory: FileSystem['listDirectory'] = async directory =>
    this.listPaths(directory).map(path => path.slice(`${directory}/`.length));

  remove: FileSystem['remove'] = async path => {
    [path, ...this.listPaths(path)].forEach(other => this.documents.delete(other));
  };

  uploadSlice: FileSystem['uploadSlice'] = async ({ path, start, end, onProgress, ...request }) => {
    const body = this.readUri(this.getUri(path)).subarray(start, end);
    const response = await this.network.send({ ...request, method: 'PATCH', body });
    onProgress(body.length);
    return { status: response.status, body: response.body.toString() };
  };

  download: FileSystem['download'] = async ({ path, ...request }) => {
    const { status, body } = await this.network.send({ ...request, method: 'GET' });
    if (status === 200) {
      this.documents.set(path, body);
    }
    return status;
  };

  private listPaths(directory: string): string[] {
    return [...this.documents.keys()].filter(path => path.startsWith(`${directory}/`));
  }
}
