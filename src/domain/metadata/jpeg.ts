/* A JPEG is a list of segments, each 0xFF, a marker and a length, then scan data. */
import { decodeLatin1, readView } from './bytes';
import type { ImageContainer } from './exif';
import { type ByteSource, MediaFormatError, type PixelSize } from './types';

const MARKER_PREFIX = 0xff;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const APP1 = 0xe1;
/** An XMP segment is labelled with a namespace URI. */
const XMP_LABEL_START = 'http';
const START_OF_FRAME_MARKERS = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
const SEGMENT_HEAD_BYTES = 10;
const MAX_HEADER_READS = 5000;
const SEARCH_CHUNK_BYTES = 64 * 1024;

/**
 * Scan data never contains the end marker, so one anywhere after `scanOffset`
 * proves that the picture is whole. Searching backwards finds one within a few
 * chunks, also when a motion photo has a video appended.
 */
async function hasEndMarker(
  source: ByteSource,
  scanOffset: number,
): Promise<boolean> {
  for (let end = source.byteSize; end > scanOffset; end -= SEARCH_CHUNK_BYTES) {
    const start = Math.max(scanOffset, end - SEARCH_CHUNK_BYTES - 1);
    const chunk = await source.readBytes(start, end - start);
    let index = chunk.lastIndexOf(END_OF_IMAGE);
    while (index > 0) {
      if (chunk[index - 1] === MARKER_PREFIX) {
        return true;
      }
      index = chunk.lastIndexOf(END_OF_IMAGE, index - 1);
    }
  }
  return false;
}

export async function readJpeg(source: ByteSource): Promise<ImageContainer> {
  let size: PixelSize | null = null;
  let exifBlock: Uint8Array | null = null;
  let xmpBlock: Uint8Array | null = null;
  let offset = 2;
  for (let readCount = 0; readCount < MAX_HEADER_READS; readCount += 1) {
    const head = await readView(source, offset, SEGMENT_HEAD_BYTES);
    const marker = head.getUint8(1);
    const isSegmentStart =
      head.getUint8(0) === MARKER_PREFIX &&
      marker !== MARKER_PREFIX &&
      marker !== 0;
    if (!isSegmentStart) {
      // Some cameras leave stray bytes between segments; decoders skip them.
      offset += 1;
      continue;
    }
    if (marker === START_OF_SCAN) {
      if (size && (await hasEndMarker(source, offset))) {
        return { size, exifBlock, xmpBlock };
      }
      break;
    }
    const length = head.getUint16(2);
    if (START_OF_FRAME_MARKERS.includes(marker)) {
      size = { height: head.getUint16(5), width: head.getUint16(7) };
    }
    const label = marker === APP1 && length > 2 && decodeLatin1(head, 4, 4);
    if (label === 'Exif') {
      exifBlock ??= await source.readBytes(offset + 4, length - 2);
    } else if (label === XMP_LABEL_START) {
      xmpBlock ??= await source.readBytes(offset + 4, length - 2);
    }
    offset += 2 + length;
  }
  throw new MediaFormatError(
    'corruptFile',
    `JPEG has no complete scan after offset ${offset}`,
  );
}
