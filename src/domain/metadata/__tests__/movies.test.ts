import fc from 'fast-check';

import {
  concatBytes,
  createBox,
  createByteSource,
  createJpeg,
  createLocationBox,
  createMovie,
  createPng,
  createWebp,
} from '../../../../dev/testing/mediaFiles';
import { inspectMedia } from '..';

const CREATED_AT = '2026-06-09T09:20:00Z';
const APPLE_TAGS = {
  'com.apple.quicktime.location.ISO6709': '-34.6037-058.3816+025.000/',
  'com.apple.quicktime.creationdate': '2026-06-01T18:30:00-0300',
};
const ANDROID_LOCATION = createBox('©xyz', [0, 17, 0, 0], '+53.4050-2.9915/');

const inspectBytes = bytes => inspectMedia(createByteSource(bytes));
const readMetadata = async options =>
  (await inspectBytes(createMovie(options))).metadata;

test('an iPhone video takes its position and time from its tags', async () => {
  const bytes = createMovie({
    brand: 'qt  ',
    createdAt: CREATED_AT,
    keyedTags: APPLE_TAGS,
  });

  expect(await inspectBytes(bytes)).toEqual({
    ok: true,
    format: 'mov',
    metadata: {
      kind: 'video',
      width: 1920,
      height: 1080,
      durationSec: 24,
      position: { lat: -34.6037, lon: -58.3816 },
      captureTime: {
        type: 'zoned',
        instantMs: Date.parse('2026-06-01T21:30:00Z'),
        utcOffsetMinutes: -180,
      },
    },
  });
});

test('an Android video has a signed position and a UTC time', async () => {
  expect(
    await readMetadata({ createdAt: CREATED_AT, userData: [ANDROID_LOCATION] }),
  ).toMatchObject({
    position: { lat: 53.405, lon: -2.9915 },
    captureTime: { type: 'instant', instantMs: Date.parse(CREATED_AT) },
  });
});

test('a Samsung video states its UTC offset', async () => {
  const { captureTime } = await readMetadata({
    createdAt: CREATED_AT,
    keyedTags: { 'com.samsung.android.utc_offset': '+0530' },
  });

  expect(captureTime.utcOffsetMinutes).toBe(330);
});

test('a 3GPP location box gives the position', async () => {
  const position = { lat: -12.5, lon: -77.25 };

  expect(
    await readMetadata({ userData: [createLocationBox(position)] }),
  ).toMatchObject({ position });
});

test('a zero header time is no capture time', async () => {
  expect((await readMetadata({})).captureTime).toBeNull();
});

test('a video stored sideways gives its upright size', async () => {
  expect(await readMetadata({ isSideways: true })).toMatchObject({
    width: 1080,
    height: 1920,
  });
});

test('a trailer that is not a box is ignored', async () => {
  const bytes = concatBytes(createMovie(), 'vendor trailer bytes');

  expect((await inspectBytes(bytes)).ok).toBe(true);
});

test.each([
  [180.3, undefined],
  [181, 'videoTooLong'],
])('a duration of %d s gives the reason %s', async (durationSec, reason) => {
  expect((await inspectBytes(createMovie({ durationSec }))).reason).toBe(
    reason,
  );
});

test('a video above 500 MB is rejected', async () => {
  const source = { ...createByteSource(createMovie()), byteSize: 500_000_001 };

  expect((await inspectMedia(source)).reason).toBe('videoTooLarge');
});

test('an audio file is an unsupported type', async () => {
  const bytes = createMovie({ brand: 'M4A ', handlerType: 'soun' });

  expect((await inspectBytes(bytes)).reason).toBe('unsupportedType');
});

test('a video truncated at any offset is rejected', async () => {
  const bytes = createMovie({ pixelByteCount: 20, keyedTags: APPLE_TAGS });

  for (let length = 8; length < bytes.length; length += 1) {
    const inspection = await inspectBytes(bytes.subarray(0, length));
    expect(inspection).toEqual({ ok: false, reason: 'corruptFile' });
  }
});

describe('arbitrary bytes', () => {
  const PROPERTY_OPTIONS = { seed: 20260609, numRuns: 1500 };

  /** A read budget proportional to the size turns an endless loop into a failure. */
  async function expectInspectionResult(bytes) {
    const source = createByteSource(bytes);
    let remainingReads = bytes.length + 10;
    const inspection = await inspectMedia({
      ...source,
      readBytes: (offset, length) => {
        remainingReads -= 1;
        if (remainingReads < 0 || length <= 0 || offset >= bytes.length) {
          throw new Error(`Unexpected read of ${length} bytes at ${offset}`);
        }
        return source.readBytes(offset, length);
      },
    });
    expect(inspection.metadata ?? inspection.reason).toBeDefined();
  }

  test('after an MP4 signature neither hang nor crash the parser', async () => {
    const signature = createBox('ftyp', 'isom', [0, 0, 0, 0]);

    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 300, size: 'max' }), bytes =>
        expectInspectionResult(
          concatBytes(signature, createBox('mdat'), createBox('moov', bytes)),
        ),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    [
      'MP4',
      createMovie({
        pixelByteCount: 8,
        keyedTags: { 'com.android.version': '16' },
        userData: [createLocationBox({ lat: 1, lon: 2 })],
      }),
    ],
    ['JPEG', createJpeg({ pixelByteCount: 8 })],
    ['PNG', createPng({ pixelByteCount: 8 })],
    ['WebP', createWebp({ pixelByteCount: 8 })],
  ])('inside a valid %s neither hang nor crash it', async (_name, original) => {
    const mutation = fc.tuple(
      fc.noBias(fc.nat(original.length - 1)),
      fc.oneof(fc.constantFrom(0, 1, 8, 255), fc.nat(255)),
    );

    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1 }), mutations => {
        const bytes = Buffer.from(original);
        mutations.forEach(([offset, value]) => bytes.writeUInt8(value, offset));
        return expectInspectionResult(bytes);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
