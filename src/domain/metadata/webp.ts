/* A WebP is a RIFF list of chunks, each a type, a little-endian length and data. */
import { decodeLatin1, readView } from './bytes';
import type { ImageContainer } from './exif';
import { type ByteSource, MediaFormatError, type PixelSize } from './types';

const FIRST_CHUNK_OFFSET = 12;
const HEADER_BYTES = 30;
const MAX_CHUNKS = 1000;
const MAX_METADATA_BYTES = 1024 * 1024;
const SIZE_RANGE_14_BITS = 2 ** 14;
const SIZE_RANGE_24_BITS = 2 ** 24;

/** The first chunk is a lossy frame, a lossless frame or the extended header. */
function readSize(header: DataView): PixelSize {
  const chunkType = decodeLatin1(header, FIRST_CHUNK_OFFSET, 4);
  if (chunkType === 'VP8 ') {
    return {
      width: header.getUint16(26, true) % SIZE_RANGE_14_BITS,
      height: header.getUint16(28, true) % SIZE_RANGE_14_BITS,
    };
  }
  if (chunkType === 'VP8L') {
    const bits = header.getUint32(21, true);
    return {
      width: (bits % SIZE_RANGE_14_BITS) + 1,
      height: (Math.floor(bits / SIZE_RANGE_14_BITS) % SIZE_RANGE_14_BITS) + 1,
    };
  }
  return {
    width: (header.getUint32(24, true) % SIZE_RANGE_24_BITS) + 1,
    height: Math.floor(header.getUint32(26, true) / 256) + 1,
  };
}

export async function readWebp(source: ByteSource): Promise<ImageContainer> {
  const header = await readView(source, 0, HEADER_BYTES);
  const riffEnd = header.getUint32(4, true) + 8;
  if (riffEnd > source.byteSize) {
    throw new MediaFormatError(
      'corruptFile',
      `RIFF size ${riffEnd} exceeds byteSize ${source.byteSize}`,
    );
  }
  const blocks = new Map<string, Uint8Array>();
  let offset = FIRST_CHUNK_OFFSET;
  for (let count = 0; count < MAX_CHUNKS && offset + 8 < riffEnd; count += 1) {
    const head = await readView(source, offset, 8);
    const length = head.getUint32(4, true);
    const type = decodeLatin1(head, 0, 4);
    if ((type === 'EXIF' || type === 'XMP ') && length > 0) {
      const readLength = Math.min(length, MAX_METADATA_BYTES);
      blocks.set(type, await source.readBytes(offset + 8, readLength));
    }
    offset += 8 + length + (length % 2);
  }
  return {
    size: readSize(header),
    exifBlock: blocks.get('EXIF') ?? null,
    xmpBlock: blocks.get('XMP ') ?? null,
  };
}
