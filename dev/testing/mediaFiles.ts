/* Builds the containers and metadata of media files. The pixel data is filler. */
import type { ByteSource } from '../../src/domain/metadata/types';
import type { Position } from '../../src/domain/types';

type Part = Uint8Array | string | number[];

export function concatBytes(...parts: Part[]): Buffer {
  return Buffer.concat(
    parts.map(part =>
      typeof part === 'string'
        ? Buffer.from(part, 'latin1')
        : Buffer.from(part),
    ),
  );
}

/** Encodes big-endian, in two's complement. */
function encodeInt(value: number, byteCount: number): Buffer {
  const unsigned = BigInt.asUintN(byteCount * 8, BigInt(Math.round(value)));
  return Buffer.from(unsigned.toString(16).padStart(byteCount * 2, '0'), 'hex');
}

const int16 = (value: number): Buffer => encodeInt(value, 2);
const int32 = (value: number): Buffer => encodeInt(value, 4);
const createFiller = (byteCount: number): Buffer => Buffer.alloc(byteCount, 7);

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteSize: bytes.length,
    readBytes: async (offset, length) =>
      bytes.subarray(offset, offset + length),
  };
}

export interface PhotoOptions {
  width?: number;
  height?: number;
  orientation?: number;
  dateTimeOriginal?: string;
  offsetTimeOriginal?: string;
  dateTimeDigitized?: string;
  dateTime?: string;
  /** The children of an XMP description, in a JPEG, PNG or WebP. */
  xmpProperties?: string;
  position?: Position;
  /** 0 writes the 0/0 fractions of a blanked GPS block. */
  gpsDenominator?: number;
  pixelByteCount?: number;
}

const TIFF_TYPE = { ascii: 2, short: 3, long: 4, rational: 5 };
const TIFF_TYPE_BYTES = [0, 1, 1, 2, 4, 8];
const DIRECTORY_BYTES = 256;
type TiffEntry = [tag: number, type: number, data: Buffer];

function createTextEntries(tags: [number, string | undefined][]): TiffEntry[] {
  return tags.flatMap(([tag, text]): TiffEntry[] =>
    text ? [[tag, TIFF_TYPE.ascii, concatBytes(text, [0])]] : [],
  );
}

function createDirectory(entries: TiffEntry[], offset: number): Buffer {
  const values: Buffer[] = [];
  let valueOffset = offset + 6 + entries.length * 12;
  const fields = entries.map(([tag, type, data]) => {
    const count = data.length / (TIFF_TYPE_BYTES[type] ?? 1);
    const head = concatBytes(int16(tag), int16(type), int32(count));
    if (data.length <= 4) {
      return Buffer.concat([head, data], 12);
    }
    const field = concatBytes(head, int32(valueOffset));
    values.push(data);
    valueOffset += data.length;
    return field;
  });
  return Buffer.concat(
    [int16(entries.length), ...fields, int32(0), ...values],
    DIRECTORY_BYTES,
  );
}

function createGpsEntries(options: PhotoOptions): TiffEntry[] {
  const { position, gpsDenominator = 1e6 } = options;
  if (!position) {
    return [];
  }
  const encodeDegrees = (degrees: number): Buffer =>
    concatBytes(
      ...[Math.abs(degrees), 0, 0].flatMap(value => [
        int32(value * gpsDenominator),
        int32(gpsDenominator),
      ]),
    );
  return [
    ...createTextEntries([[1, position.lat < 0 ? 'S' : 'N']]),
    [2, TIFF_TYPE.rational, encodeDegrees(position.lat)],
    ...createTextEntries([[3, position.lon < 0 ? 'W' : 'E']]),
    [4, TIFF_TYPE.rational, encodeDegrees(position.lon)],
  ];
}

function createTiff(options: PhotoOptions): Buffer {
  const exifOffset = 8 + DIRECTORY_BYTES;
  const gpsOffset = exifOffset + DIRECTORY_BYTES;
  const rootEntries: TiffEntry[] = [
    [0x0112, TIFF_TYPE.short, int16(options.orientation ?? 1)],
    ...createTextEntries([[0x0132, options.dateTime]]),
    [0x8769, TIFF_TYPE.long, int32(exifOffset)],
    [0x8825, TIFF_TYPE.long, int32(gpsOffset)],
  ];
  const exifEntries = createTextEntries([
    [0x9003, options.dateTimeOriginal],
    [0x9004, options.dateTimeDigitized],
    [0x9011, options.offsetTimeOriginal],
  ]);
  return concatBytes(
    'MM\0*',
    int32(8),
    createDirectory(rootEntries, 8),
    createDirectory(exifEntries, exifOffset),
    createDirectory(createGpsEntries(options), gpsOffset),
  );
}

/** Has no `xpacket` header, like the XMP of an iPhone screenshot. */
export function createXmp(properties: string): string {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
        xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/"
        xmlns:xmp="http://ns.adobe.com/xap/1.0/">${properties}</rdf:Description>
    </rdf:RDF>
  </x:xmpmeta>`;
}

export function createJpeg(options: PhotoOptions = {}): Buffer {
  const { width = 400, height = 300, pixelByteCount = 2000 } = options;
  const createSegment = (marker: number, ...parts: Part[]): Buffer => {
    const data = concatBytes(...parts);
    return concatBytes([0xff, marker], int16(data.length + 2), data);
  };
  return concatBytes(
    [0xff, 0xd8],
    createSegment(0xe1, 'Exif\0\0', createTiff(options)),
    options.xmpProperties
      ? createSegment(
          0xe1,
          'http://ns.adobe.com/xap/1.0/\0',
          createXmp(options.xmpProperties),
        )
      : [],
    createSegment(0xc0, [8], int16(height), int16(width), [1, 1, 0x11, 0]),
    createSegment(0xda, [1, 1, 0, 0, 63, 0]),
    createFiller(pixelByteCount),
    [0xff, 0xd9],
  );
}

export function createPng(
  options: PhotoOptions & { isExifLast?: boolean } = {},
): Buffer {
  const { width = 400, height = 300, pixelByteCount = 2000 } = options;
  const createChunk = (type: string, ...parts: Part[]): Buffer => {
    const data = concatBytes(...parts);
    return concatBytes(int32(data.length), type, data, int32(0));
  };
  const exif = createChunk('eXIf', createTiff(options));
  const pixels = createChunk('IDAT', createFiller(pixelByteCount));
  return concatBytes(
    '\x89PNG\r\n\x1a\n',
    createChunk('IHDR', int32(width), int32(height), [8, 2, 0, 0, 0]),
    options.xmpProperties
      ? createChunk(
          'iTXt',
          'XML:com.adobe.xmp',
          [0, 0, 0, 0, 0],
          createXmp(options.xmpProperties),
        )
      : [],
    ...(options.isExifLast ? [pixels, exif] : [exif, pixels]),
    createChunk('IEND'),
  );
}

export function createRiffChunk(type: string, ...parts: Part[]): Buffer {
  const data = concatBytes(...parts);
  const padding = Buffer.alloc(data.length % 2);
  return concatBytes(type, int32(data.length).reverse(), data, padding);
}

export function createWebp(options: PhotoOptions = {}): Buffer {
  const { width = 400, height = 300, pixelByteCount = 2001 } = options;
  const size = [width, height].map(side => encodeInt(side - 1, 3).reverse());
  return createRiffChunk(
    'RIFF',
    'WEBP',
    createRiffChunk('VP8X', [8, 0, 0, 0], ...size),
    createRiffChunk('VP8 ', createFiller(pixelByteCount)),
    createRiffChunk('EXIF', createTiff(options)),
    options.xmpProperties
      ? createRiffChunk('XMP ', createXmp(options.xmpProperties))
      : [],
  );
}

export function createBox(type: Part, ...parts: Part[]): Buffer {
  const data = concatBytes(...parts);
  return concatBytes(int32(data.length + 8), type, data);
}

/** The Exif item follows the pixel data, as Android phones write it. */
export function createHeif(
  options: PhotoOptions & { brand?: string; quarterTurns?: number } = {},
): Buffer {
  const { width = 400, height = 300, pixelByteCount = 2000 } = options;
  const { brand = 'heic', quarterTurns = 0 } = options;
  const exif = concatBytes(int32(6), 'Exif\0\0', createTiff(options));
  const createItemInfo = (id: number, type: string): Buffer =>
    createBox('infe', [2, 0, 0, 0], int16(id), int16(0), type, [0]);
  const itemInfos = [createItemInfo(1, 'hvc1'), createItemInfo(2, 'Exif')];
  const properties = createBox(
    'iprp',
    createBox(
      'ipco',
      createBox('ispe', int32(0), int32(width), int32(height)),
      createBox('irot', [quarterTurns]),
    ),
    createBox('ipma', int32(0), int32(1), int16(1), [2, 1, 2]),
  );
  const createHead = (exifOffset: number): Buffer => {
    const exifLocation = [2, 0, 1].map(int16);
    const exifExtent = [exifOffset, exif.length].map(int32);
    const locations = [[0x44, 0], int16(1), ...exifLocation, ...exifExtent];
    return concatBytes(
      createBox('ftyp', brand, int32(0), 'mif1', brand),
      createBox(
        'meta',
        int32(0),
        createBox('pitm', int32(0), int16(1)),
        createBox('iinf', int32(0), int16(2), ...itemInfos),
        createBox('iloc', int32(0), ...locations),
        properties,
      ),
    );
  };
  return concatBytes(
    createHead(createHead(0).length + 8 + pixelByteCount),
    createBox('mdat', createFiller(pixelByteCount), exif),
  );
}

export interface MovieOptions {
  brand?: string;
  durationSec?: number;
  isSideways?: boolean;
  handlerType?: string;
  /** An ISO 8601 instant for the movie header. */
  createdAt?: string;
  keyedTags?: Record<string, string>;
  userData?: Buffer[];
  pixelByteCount?: number;
}

export function createLocationBox({ lat, lon }: Position): Buffer {
  const coordinates = [lon, lat, 0].map(value => int32(value * 2 ** 16));
  return createBox('loci', int32(0), int16(0), 'Name\0', [0], ...coordinates);
}

/** The stored size is 1920 x 1080, and `moov` follows the samples. */
export function createMovie(options: MovieOptions = {}): Buffer {
  const { brand = 'isom', durationSec = 24, handlerType = 'vide' } = options;
  const { createdAt = '1904-01-01T00:00:00Z', pixelByteCount = 2000 } = options;
  const createdAtSec = (Date.parse(createdAt) - Date.UTC(1904, 0)) / 1000;
  const headerFields = [0, createdAtSec, 0, 600, durationSec * 600];
  const [cosine, sine] = options.isSideways ? [0, 1] : [1, 0];
  const matrixAndSize = [
    cosine,
    sine,
    0,
    -sine,
    cosine,
    0,
    0,
    0,
    0,
    1920,
    1080,
  ];
  const tags = Object.entries(options.keyedTags ?? {});
  const keys = tags.map(([key]) => createBox('mdta', key));
  const items = tags.map(([, value], index) =>
    createBox(int32(index + 1), createBox('data', int32(1), int32(0), value)),
  );
  return concatBytes(
    createBox('ftyp', brand, int32(0), brand),
    createBox('mdat', createFiller(pixelByteCount)),
    createBox(
      'moov',
      createBox('mvhd', ...headerFields.map(int32), Buffer.alloc(80)),
      createBox(
        'trak',
        createBox(
          'tkhd',
          Buffer.alloc(40),
          ...matrixAndSize.map(value => int32(value * 2 ** 16)),
        ),
        createBox('mdia', createBox('hdlr', Buffer.alloc(8), handlerType)),
      ),
      createBox('udta', ...(options.userData ?? [])),
      createBox(
        'meta',
        createBox('keys', int32(0), int32(keys.length), ...keys),
        createBox('ilst', ...items),
      ),
    ),
  );
}
