import { readdirSync } from 'node:fs';

import { AppState } from 'react-native';

import { createTileCache } from '../map/tileCache.ios';
import { getTileDirectory } from '../map/tileDirectory';
import { createFile } from './fakeNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeNativeFs'));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

const directory = `${getTileDirectory('http://127.0.0.1/{z}/{x}/{y}.png')}/3/4`;

function createTiles() {
  createFile(`${directory}/1`, '12345', new Date(2000));
  createFile(`${directory}/2`, '12345', new Date(1000));
  createFile(`${directory}/3`, '12345', new Date(3000));
}

test('evicts the oldest tiles above the limit', async () => {
  createTiles();
  await createTileCache().setByteLimit(10);
  expect(readdirSync(directory)).toEqual(['1', '3']);
});

test('applies the limit when the app enters the background', async () => {
  await createTileCache().setByteLimit(5);
  createTiles();
  AppState.addEventListener.mock.lastCall[1]('background');
  await new Promise(setImmediate);
  expect(readdirSync(directory)).toEqual(['3']);
});

test('separates the tiles of different sources', () => {
  expect(getTileDirectory('http://127.0.0.1/a')).not.toBe(
    getTileDirectory('http://127.0.0.1/b'),
  );
});
