import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  createByteSource,
  createJpeg,
} from '../../../../dev/testing/mediaFiles';
import { getLocalTimeMs } from '../../days';
import { resolveCaptureTime } from '../../timeZones';
import { inspectMedia } from '..';
import { parseUtcOffset } from '../timestamps';

const GENERATED_SAMPLE = {
  file: 'a generated JPEG',
  bytes: createJpeg({
    position: { lat: -34.9189, lon: 138.5969 },
    dateTimeOriginal: '2026:06:20 17:18:56',
  }),
  kind: 'photo',
  mime: 'image/jpeg',
  width: 400,
  height: 300,
  lat: -34.9189,
  lon: 138.5969,
  localTime: '2026-06-20T17:18:56',
  utcOffset: '+09:30',
  utc: '2026-06-20T07:48:56Z',
  durationSec: null,
};

/** `MEDIA_CORPUS_DIR` holds files from real devices and their `expected.json`. */
function loadCorpus(directory) {
  const samples = JSON.parse(readFileSync(join(directory, 'expected.json')));
  return samples.map(sample => ({
    ...sample,
    bytes: readFileSync(join(directory, sample.file)),
  }));
}

const corpusDirectory = process.env.MEDIA_CORPUS_DIR;
const samples = [
  GENERATED_SAMPLE,
  ...(corpusDirectory ? loadCorpus(corpusDirectory) : []),
];

/** Lists only what the sample states; the GPS clock counts when nothing else does. */
function getExpectedTime({ localTime, utcOffset, utc, gpsUtc }) {
  const instant = utc ?? (localTime ? null : gpsUtc);
  if (!localTime && !instant) {
    return null;
  }
  return expect.objectContaining({
    ...(localTime && { localTimeMs: Date.parse(`${localTime}Z`) }),
    ...(instant && { takenAt: new Date(instant).toISOString() }),
    ...(utcOffset && { utcOffsetMinutes: parseUtcOffset(utcOffset) }),
  });
}

describe.each(samples)('$file', sample => {
  const inspectSample = () => inspectMedia(createByteSource(sample.bytes));

  test('gives its type and upright size', async () => {
    const { format, metadata } = await inspectSample();

    expect(format).toBe(sample.mime.split('/')[1].replace('quicktime', 'mov'));
    expect(metadata).toMatchObject({
      kind: sample.kind,
      width: sample.width,
      height: sample.height,
      durationSec: sample.durationSec && expect.closeTo(sample.durationSec, 1),
    });
  });

  test('gives its position', async () => {
    const { lat, lon } = sample;

    expect((await inspectSample()).metadata.position).toEqual(
      lat && { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
    );
  });

  test('gives its time', async () => {
    const { captureTime, position } = (await inspectSample()).metadata;

    const time = captureTime && resolveCaptureTime(captureTime, position);

    expect(time && { ...time, localTimeMs: getLocalTimeMs(time) }).toEqual(
      getExpectedTime(sample),
    );
  });

  test('is rejected when only its first tenth arrived', async () => {
    const bytes = sample.bytes.subarray(0, sample.bytes.length / 10);

    expect((await inspectMedia(createByteSource(bytes))).reason).toBe(
      'corruptFile',
    );
  });
});
