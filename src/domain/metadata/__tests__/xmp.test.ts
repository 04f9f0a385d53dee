import {
  createByteSource,
  createJpeg,
  createPng,
  createWebp,
  createXmp,
} from '../../../../dev/testing/mediaFiles';
import { inspectMedia } from '..';
import { readXmpTime } from '../xmp';

const DATE_CREATED =
  '<photoshop:DateCreated>2026-06-09T11:20:00</photoshop:DateCreated>';

async function readCaptureTime(bytes) {
  return (await inspectMedia(createByteSource(bytes))).metadata.captureTime;
}

test.each([
  ['JPEG', createJpeg],
  ['PNG', createPng],
  ['WebP', createWebp],
])(
  'a %s with a date only in XMP gives that date',
  async (_name, createPhoto) => {
    const bytes = createPhoto({ xmpProperties: DATE_CREATED });

    expect(await readCaptureTime(bytes)).toEqual({
      type: 'clock',
      clockMs: Date.parse('2026-06-09T11:20:00Z'),
    });
  },
);

test('an XMP date keeps its UTC offset', async () => {
  const bytes = createJpeg({
    xmpProperties:
      '<exif:DateTimeOriginal>2026-06-09T11:20:00.25-03:00</exif:DateTimeOriginal>',
  });

  expect(await readCaptureTime(bytes)).toEqual({
    type: 'zoned',
    instantMs: Date.parse('2026-06-09T14:20:00Z'),
    utcOffsetMinutes: -180,
  });
});

test.each([
  ['an XML declaration', '<?xml version="1.0" encoding="UTF-8"?>', ''],
  ['a packet wrapper', '<?xpacket begin="" id="W5M0"?>', '<?xpacket end="w"?>'],
  ['a trailing NUL', '', '\0'],
])('XMP with %s gives its date', (_name, prefix, suffix) => {
  const xmpBlock = Buffer.from(prefix + createXmp(DATE_CREATED) + suffix);

  expect(readXmpTime(xmpBlock).clockMs).toBe(
    Date.parse('2026-06-09T11:20:00Z'),
  );
});

test('the Exif date takes precedence', async () => {
  const bytes = createJpeg({
    dateTimeOriginal: '2026:06:01 08:00:00',
    xmpProperties: DATE_CREATED,
  });

  expect((await readCaptureTime(bytes)).clockMs).toBe(
    Date.parse('2026-06-01T08:00:00Z'),
  );
});

test.each([
  [
    'only the date of the file',
    '<xmp:CreateDate>2026-06-09T11:20:00</xmp:CreateDate>',
  ],
  [
    'a structure as its date',
    '<exif:DateTimeOriginal><rdf:Seq><rdf:li>1</rdf:li></rdf:Seq></exif:DateTimeOriginal>',
  ],
  ['malformed markup', '<photoshop:DateCreated <'],
])('XMP with %s gives no capture time', async (_name, xmpProperties) => {
  expect(await readCaptureTime(createPng({ xmpProperties }))).toBeNull();
});
