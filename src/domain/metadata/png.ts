/* A PNG is a list of chunks, each a length, a type, data and a checksum. */
import { decodeLatin1, readView, toView } from './bytes';
import type { ImageContainer } from './exif';
import { type ByteSource, MediaFormatError } from './types';

const FIRST_CHUNK_OFFSET = 8;
const CHUNK_OVERHEAD_BYTES = 12;
const MAX_LEADING_CHUNKS = 1000;
const MAX_METADATA_BYTES = 1024 * 1024;
const TAIL_BYTES = 64 * 1024;
const XMP_KEYWORD = 'XML:com.adobe.xmp';

/** Walks from `startOffset` to the next pixel data. The chunk's data starts with `keyword`. */
async function findChunk(
  source: ByteSource,
  startOffset: number,
  chunkType: string,
  keyword = '',
): Promise<Uint8Array | null> {
  let offset = startOffset;
  for (let count = 0; count < MAX_LEADING_CHUNKS; count += 1) {
    const head = await readView(source, offset, 8);
    const length = head.getUint32(0);
    const type = decodeLatin1(head, 4);
    if (type === chunkType && length > 0) {
      const data = await source.readBytes(
        offset + 8,
        Math.min(length, MAX_METADATA_BYTES),
      );
      if (decodeLatin1(toView(data), 0, keyword.length) === keyword) {
        return data;
      }
    }
    if (type === 'IDAT' || type === 'IEND') {
      break;
    }
    offset += length + CHUNK_OVERHEAD_BYTES;
  }
  return null;
}

export async function readPng(source: ByteSource): Promise<ImageContainer> {
  const header = await readView(source, FIRST_CHUNK_OFFSET, 16);
  // Pixel data spans thousands of chunks, so what follows it is found by search.
  const tailOffset = Math.max(0, source.byteSize - TAIL_BYTES);
  const tail = decodeLatin1(
    await readView(source, tailOffset, source.byteSize - tailOffset),
  );
  if (!tail.includes('\0\0\0\0IEND')) {
    throw new MediaFormatError('corruptFile', 'PNG has no IEND chunk');
  }
  const trailingIndex = tail.search(/[^]{4}eXIf(II|MM|Exif)/);
  const exifOffset =
    trailingIndex >= 0 ? tailOffset + trailingIndex : FIRST_CHUNK_OFFSET;
  return {
    size: { width: header.getUint32(8), height: header.getUint32(12) },
    exifBlock: await findChunk(source, exifOffset, 'eXIf'),
    xmpBlock: await findChunk(source, FIRST_CHUNK_OFFSET, 'iTXt', XMP_KEYWORD),
  };
}
