import BlobUtil from 'react-native-blob-util';
import type { FileSystem } from '../files';
import { createParentDirectory, getAbsolutePath, moveFile, removeIfExists } from './filePaths';
import { download, uploadSlice } from './transfers';

const { fs } = BlobUtil;

export const files: FileSystem = {
  getUri: path => `file://${encodeURI(getAbsolutePath(path))}`,

  importFile: (temporaryUri, path) =>
    moveFile(decodeURIComponent(temporaryUri.replace(/^file:\/\//, '')), getAbsolutePath(path)),

  async getByteSize(path) {
    const absolutePath = getAbsolutePath(path);
    return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
  },

  readBase64: path => fs.readFile(getAbsolutePath(path), 'base64'),

  async writeText(path, text) {
    const absolutePath = getAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await fs.writeFile(absolutePath, text, 'utf8');
  },

  async listDirectory(directory) {
    const absolutePath = getAbsolutePath(directory);
    return (await fs.isDir(absolutePath)) ? fs.ls(absolutePath) : [];
  },

  remove: path => removeIfExists(getAbsolutePath(path)),
  uploadSlice,
  download,
};
