import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

export function getAbsolutePath(path: string): string {
  return `${fs.dirs.DocumentDir}/${path}`;
}

export async function createParentDirectory(absolutePath: string): Promise<void> {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects an existing directory, and checking first would race with concurrent writes.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await createParentDirectory(destinationPath);
  // iOS does not overwrite.
  await removeIfExists(destinationPath);
  await fs.mv(sourcePath, destinationPath);
}
