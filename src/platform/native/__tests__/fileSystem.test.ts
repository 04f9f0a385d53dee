import { fileSystem } from '../files/fileSystem';
import {
  createFile,
  DocumentDirectoryPath,
  readDataFile,
} from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));

beforeEach(() => createFile(`${DocumentDirectoryPath}/media/a.jpg`, 'abcdef'));

test.each([
  ['a range', 1, 3, 'bcd'],
  ['a range that passes the end', 4, 10, 'ef'],
  ['nothing at the end of the file', 6, 10, ''],
  ['nothing for length 0', 0, 0, ''],
])('reads %s', async (_name, offset, length, expectedText) => {
  const bytes = await fileSystem.readBytes('media/a.jpg', offset, length);
  expect(String.fromCharCode(...bytes)).toBe(expectedText);
});

test('reports a missing file as having no size', async () => {
  expect(await fileSystem.getByteSize('media/missing.jpg')).toBeNull();
});

test('lists files with relative paths and omits directories', async () => {
  createFile(`${DocumentDirectoryPath}/media/nested/b.jpg`, 'b');
  expect(await fileSystem.listFiles('media')).toEqual([
    { path: 'media/a.jpg', byteSize: 6 },
  ]);
});

test('lists no files in a missing directory', async () => {
  expect(await fileSystem.listFiles('missing')).toEqual([]);
});

test('creates the parent directories of a move', async () => {
  await fileSystem.moveFile('media/a.jpg', 'albums/trip/a.jpg');
  expect(readDataFile('albums/trip/a.jpg')).toBe('abcdef');
});

test('replaces the target of a move', async () => {
  createFile(`${DocumentDirectoryPath}/b.jpg`, 'old');
  await fileSystem.moveFile('media/a.jpg', 'b.jpg');
  expect(readDataFile('b.jpg')).toBe('abcdef');
});

test('keeps the target when the source of a move is missing', async () => {
  await expect(
    fileSystem.moveFile('missing.jpg', 'media/a.jpg'),
  ).rejects.toThrow('ENOENT');
  expect(readDataFile('media/a.jpg')).toBe('abcdef');
});

test('accepts removing a missing path', async () => {
  await expect(fileSystem.removePath('missing')).resolves.toBeUndefined();
});

test('percent-encodes a file URI', () => {
  expect(fileSystem.getUri('a #1.jpg')).toBe(
    `file://${DocumentDirectoryPath}/a%20%231.jpg`,
  );
});
