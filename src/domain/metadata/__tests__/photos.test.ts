import {
  concatBytes,
  createBox,
  createByteSource,
  createHeif,
  createJpeg,
  createMovie,
  createPng,
  createRiffChunk,
  createWebp,
} from '../../../../dev/testing/mediaFiles';
import { inspectMedia } from '..';

const SYDNEY = { lat: -33.8568, lon: 151.2153 };
const ZERO_DATE = '0000:00:00 00:00:00';

const inspectBytes = bytes => inspectMedia(createByteSource(bytes));
const readMetadata = async bytes => (await inspectBytes(bytes)).metadata;

describe.each([
  ['JPEG', 'jpeg', createJpeg],
  ['PNG', 'png', createPng],
  [
    'PNG with trailing Exif',
    'png',
    options => createPng({ ...options, isExifLast: true }),
  ],
  ['WebP', 'webp', createWebp],
  ['HEIC', 'heic', createHeif],
  ['AVIF', 'avif', options => createHeif({ ...options, brand: 'avif' })],
])('%s', (_name, format, createPhoto) => {
  test('gives its format, size, position and time', async () => {
    const bytes = createPhoto({
      position: SYDNEY,
      dateTimeOriginal: '2026:06:09 11:20:00',
      offsetTimeOriginal: '+10:00',
    });

    expect(await inspectBytes(bytes)).toEqual({
      ok: true,
      format,
      metadata: {
        kind: 'photo',
        width: 400,
        height: 300,
        durationSec: null,
        position: SYDNEY,
        captureTime: {
          type: 'zoned',
          instantMs: Date.parse('2026-06-09T01:20:00Z'),
          utcOffsetMinutes: 600,
        },
      },
    });
  });

  test('is read without loading its pixel data', async () => {
    const source = createByteSource(
      createPhoto({ position: SYDNEY, pixelByteCount: 5_000_000 }),
    );
    const readBytes = jest.spyOn(source, 'readBytes');

    const { metadata } = await inspectMedia(source);

    const readByteCount = readBytes.mock.calls.reduce(
      (sum, [, length]) => sum + length,
      0,
    );
    expect(metadata.position).toEqual(SYDNEY);
    expect(readByteCount).toBeLessThan(100_000);
  });

  test('is rejected when truncated', async () => {
    const bytes = createPhoto({}).subarray(0, 1500);

    expect(await inspectBytes(bytes)).toEqual({
      ok: false,
      reason: 'corruptFile',
    });
  });

  test('is rejected above 200 megapixels', async () => {
    const bytes = createPhoto({ width: 20_001, height: 10_000 });

    expect((await inspectBytes(bytes)).reason).toBe('tooManyPixels');
  });
});

test.each([
  [4, 400],
  [5, 300],
  [8, 300],
])(
  'orientation %i gives an upright width of %i',
  async (orientation, width) => {
    expect(await readMetadata(createJpeg({ orientation }))).toMatchObject({
      width,
    });
  },
);

test('a HEIC with a container rotation and an Exif orientation turns once', async () => {
  const bytes = createHeif({ quarterTurns: 3, orientation: 6 });

  expect(await readMetadata(bytes)).toMatchObject({ width: 300, height: 400 });
});

test.each([
  ['lossy', 'VP8 ', [0, 0, 0, 0x9d, 1, 0x2a, 0x90, 1, 0x2c, 1]],
  ['lossless', 'VP8L', [0x2f, 0x8f, 0xc1, 0x4a, 0, 0, 0, 0, 0, 0]],
])('a %s WebP without metadata gives its size', async (_name, type, frame) => {
  const bytes = createRiffChunk('RIFF', 'WEBP', createRiffChunk(type, frame));

  expect(await readMetadata(bytes)).toMatchObject({ width: 400, height: 300 });
});

test('a motion photo is a photo', async () => {
  const video = createMovie({ pixelByteCount: 200_000 });

  const metadata = await readMetadata(concatBytes(createJpeg(), video));

  expect(metadata.kind).toBe('photo');
});

test('stray bytes between JPEG segments are skipped', async () => {
  const jpeg = createJpeg();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  const bytes = concatBytes(
    jpeg.subarray(0, frameOffset),
    [0, 0],
    jpeg.subarray(frameOffset),
  );

  expect((await readMetadata(bytes)).width).toBe(400);
});

test('damaged Exif data leaves the photo usable', async () => {
  const bytes = createJpeg({ position: SYDNEY }).fill(0x41, 12, 200);

  expect(await readMetadata(bytes)).toMatchObject({
    width: 400,
    position: null,
  });
});

test.each([
  ['zero coordinates', { position: { lat: 0, lon: 0 } }],
  ['0/0 fractions', { position: SYDNEY, gpsDenominator: 0 }],
  ['a latitude out of range', { position: { lat: 91, lon: 10 } }],
])('a GPS block with %s gives no position', async (_name, options) => {
  expect((await readMetadata(createJpeg(options))).position).toBeNull();
});

test.each(['dateTimeDigitized', 'dateTime'])(
  'a zeroed capture date gives way to a valid %s',
  async tagName => {
    const bytes = createJpeg({
      dateTimeOriginal: ZERO_DATE,
      [tagName]: '2026:06:09 11:20:00',
    });

    expect((await readMetadata(bytes)).captureTime).toEqual({
      type: 'clock',
      clockMs: Date.parse('2026-06-09T11:20:00Z'),
    });
  },
);

test.each([
  ['no date', {}],
  ['a zeroed date', { dateTimeOriginal: ZERO_DATE }],
  ['an unset clock', { dateTimeOriginal: '1970:01:01 00:00:12' }],
  ['only an edit date', { dateTime: '2026:06:09 11:20:00' }],
])('a photo with %s has no capture time', async (_name, options) => {
  expect((await readMetadata(createJpeg(options))).captureTime).toBeNull();
});

test.each([
  ['text', Buffer.from('Packing list: boots, map')],
  ['a PDF', Buffer.from('%PDF-1.7')],
  ['a GIF', Buffer.from('GIF89a')],
  ['a Canon raw file', createBox('ftyp', 'crx ', [0, 0, 0, 1], 'isom')],
])('%s is an unsupported type', async (_name, bytes) => {
  expect((await inspectBytes(bytes)).reason).toBe('unsupportedType');
});

test('an empty file is rejected as corrupt', async () => {
  expect((await inspectBytes(Buffer.alloc(0))).reason).toBe('corruptFile');
});

test('a photo above 100 MB is rejected', async () => {
  const source = { ...createByteSource(createJpeg()), byteSize: 100_000_001 };

  expect((await inspectMedia(source)).reason).toBe('photoTooLarge');
});
