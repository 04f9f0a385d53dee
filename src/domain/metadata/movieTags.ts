import { createPosition } from '../positions';
import type { Position } from '../types';
import {
  type Box,
  findBox,
  listBoxes,
  listChildren,
  readPayload,
} from './boxes';
import { decodeLatin1, readView } from './bytes';
import type { ByteSource } from './types';

/** Text tags by key, such as `com.apple.quicktime.creationdate` or `©xyz`. */
type MovieTags = Map<string, string>;

const USER_DATA_TEXT_TYPES = ['©xyz', '©day'];
/** A `data` box header, its type indicator and its locale. */
const ITEM_VALUE_OFFSET = 16;
const FIXED_POINT_ONE = 2 ** 16;
const ISO_6709_PATTERN = /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/;

async function readText(
  source: ByteSource,
  box: Box,
  offset: number,
): Promise<string> {
  return box.end - box.start > offset
    ? decodeLatin1(await readPayload(source, box, offset), offset)
    : '';
}

/** Reads the `keys` and `ilst` pair of the `meta` box among `boxes`. */
async function readKeyedTags(
  source: ByteSource,
  boxes: Box[],
): Promise<[string, string][]> {
  const meta = findBox(boxes, 'meta');
  if (!meta || meta.end - meta.start < 4) {
    return [];
  }
  // In MP4, unlike QuickTime, `meta` starts with four zero bytes of version and flags.
  const isVersioned = !(await readView(source, meta.start, 4)).getUint32(0);
  const start = meta.start + (isVersioned ? 4 : 0);
  const children = await listBoxes(source, { start, end: meta.end });
  const keysBox = findBox(children, 'keys');
  if (!keysBox) {
    return [];
  }
  // After the version and the count, each key has the layout of a box.
  const keys = await listBoxes(source, {
    ...keysBox,
    start: keysBox.start + 8,
  });
  const tags: [string, string][] = [];
  for (const item of await listChildren(source, children, 'ilst')) {
    // An item's type is the one-based index of its key.
    const key =
      keys[item.type.charCodeAt(2) * 256 + item.type.charCodeAt(3) - 1];
    if (key) {
      const value = await readText(source, item, ITEM_VALUE_OFFSET);
      tags.push([await readText(source, key, 0), value]);
    }
  }
  return tags;
}

export async function readMovieTags(
  source: ByteSource,
  movieBoxes: Box[],
  userData: Box[],
): Promise<MovieTags> {
  const tags = new Map([
    ...(await readKeyedTags(source, userData)),
    ...(await readKeyedTags(source, movieBoxes)),
  ]);
  for (const type of USER_DATA_TEXT_TYPES) {
    const box = findBox(userData, type);
    if (box) {
      // The text follows a 16-bit length and a 16-bit language.
      tags.set(type, await readText(source, box, 4));
    }
  }
  return tags;
}

/** Parses decimal degrees such as "+34.6648-086.4704+190.1/", as phones write them. */
export function parseIso6709(text = ''): Position | null {
  const match = ISO_6709_PATTERN.exec(text);
  return match && createPosition(Number(match[1]), Number(match[2]));
}

/** Reads the 3GPP `loci` box, which ffmpeg-based editors write into MP4 files. */
export async function readLocationBox(
  source: ByteSource,
  userData: Box[],
): Promise<Position | null> {
  const box = findBox(userData, 'loci');
  if (!box) {
    return null;
  }
  const view = await readPayload(source, box, 1);
  // Version, flags and language precede a null-terminated name and a role byte.
  const nameEnd = decodeLatin1(view).indexOf('\0', 6);
  const lonOffset = nameEnd + 2;
  if (nameEnd < 0 || lonOffset + 8 > view.byteLength) {
    return null;
  }
  return createPosition(
    view.getInt32(lonOffset + 4) / FIXED_POINT_ONE,
    view.getInt32(lonOffset) / FIXED_POINT_ONE,
  );
}
