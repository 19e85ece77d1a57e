import BlobUtil from 'react-native-blob-util';
import { files } from './files';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/app data/documents' },
    exists: jest.fn(),
    isDir: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(),
    stat: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const { fs } = BlobUtil;

beforeEach(() => [fs.exists, fs.isDir, fs.mkdir, fs.unlink].forEach(mock => mock.mockReset()));

it('returns a percent-encoded URI', () => {
  expect(files.getUri('media/a.jpg')).toBe('file:///app%20data/documents/media/a.jpg');
});

it('imports a file by its decoded path into a new directory', async () => {
  await files.importFile('file:///tmp/March%C3%A9%201.mov', 'media/a.mov');

  expect(fs.mkdir).toHaveBeenCalledWith('/app data/documents/media');
  expect(fs.mv).toHaveBeenCalledWith('/tmp/Marché 1.mov', '/app data/documents/media/a.mov');
});

it('writes into an existing directory, which mkdir rejects', async () => {
  fs.mkdir.mockRejectedValue(new Error('EEXIST'));
  fs.isDir.mockResolvedValue(true);

  await files.writeText('export/a.csv', 'text');

  expect(fs.writeFile).toHaveBeenCalledWith('/app data/documents/export/a.csv', 'text', 'utf8');
});

it('rejects when the directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(new Error('ENOSPC'));

  await expect(files.writeText('export/a.csv', 'text')).rejects.toThrow('ENOSPC');
});

it.each([
  [true, 2048],
  [false, null],
])('reports the size when exists is %s as %s', async (exists, expected) => {
  fs.exists.mockResolvedValue(exists);
  fs.stat.mockResolvedValue({ size: 2048 });

  expect(await files.getByteSize('a.jpg')).toBe(expected);
});

it('lists a missing directory as empty', async () => {
  expect(await files.listDirectory('media')).toEqual([]);
});

it('removes a missing file without an error', async () => {
  fs.unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(files.remove('a.jpg')).resolves.toBeUndefined();
});
