/* MP4, MOV, HEIC and AVIF files are trees of boxes (ISO/IEC 14496-12). */
import { decodeLatin1, readView } from './bytes';
import { type ByteSource, MediaFormatError } from './types';

/** `start` and `end` enclose the payload. */
export interface Box {
  type: string;
  start: number;
  end: number;
}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
const MAX_SIBLING_BOXES = 1000;
const MAX_PAYLOAD_BYTES = 64 * 1024;
const CONTENT_BOX_TYPES = ['moov', 'meta', 'moof', 'mdat'];

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

/** Stops at padding or a trailer that is not a box; rejects when content is cut. */
export async function listBoxes(
  source: ByteSource,
  parent: Pick<Box, 'start' | 'end'> = { start: 0, end: source.byteSize },
): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.start;
  while (
    offset + HEADER_BYTES <= parent.end &&
    boxes.length < MAX_SIBLING_BOXES
  ) {
    const header = await readView(source, offset, HEADER_BYTES);
    const type = decodeLatin1(header, 4);
    // Size 0 extends to the end of the parent; size 1 is followed by 64 bits.
    const isLarge = header.getUint32(0) === 1;
    const size = isLarge
      ? getUint64(await readView(source, offset + HEADER_BYTES, 8), 0)
      : header.getUint32(0) || parent.end - offset;
    const start = offset + (isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES);
    const end = offset + size;
    if (end > parent.end && CONTENT_BOX_TYPES.includes(type)) {
      throw new MediaFormatError(
        'corruptFile',
        `Box ${type} ends at ${end}, after its parent at ${parent.end}`,
      );
    }
    if (end > parent.end || end < start) {
      break;
    }
    boxes.push({ type, start, end });
    offset = end;
  }
  return boxes;
}

export function findBox(boxes: Box[], type: string): Box | undefined {
  return boxes.find(box => box.type === type);
}

export function requireBox(boxes: Box[], type: string): Box {
  const box = findBox(boxes, type);
  if (!box) {
    throw new MediaFormatError('corruptFile', `Box ${type} is missing`);
  }
  return box;
}

/** Lists the children of the first box of `type`; a missing box has none. */
export async function listChildren(
  source: ByteSource,
  boxes: Box[],
  type: string,
): Promise<Box[]> {
  const parent = findBox(boxes, type);
  return parent ? listBoxes(source, parent) : [];
}

/** Reads at most `MAX_PAYLOAD_BYTES`; rejects a payload under `minLength`. */
export function readPayload(
  source: ByteSource,
  box: Box,
  minLength: number,
): Promise<DataView> {
  const length = Math.min(box.end - box.start, MAX_PAYLOAD_BYTES);
  if (length < minLength) {
    throw new MediaFormatError(
      'corruptFile',
      `Box ${box.type} has ${length} bytes, fewer than ${minLength}`,
    );
  }
  return readView(source, box.start, length);
}
