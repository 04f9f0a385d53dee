import {
  type Box,
  findBox,
  getUint64,
  listBoxes,
  listChildren,
  readPayload,
  requireBox,
} from './boxes';
import { decodeLatin1, orientSize } from './bytes';
import { parseIso6709, readLocationBox, readMovieTags } from './movieTags';
import { isPlausibleTime, parseTimestamp, parseUtcOffset } from './timestamps';
import {
  type ByteSource,
  type CaptureTime,
  MediaFormatError,
  type MediaMetadata,
  type PixelSize,
} from './types';

const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;
const UNKNOWN_DURATION = 0xffffffff;
const MOVIE_HEADER_BYTES = 32;
const TRACK_HEADER_BYTES = 84;
/** A track header ends with a 36-byte matrix and a fixed-point width and height. */
const MATRIX_AND_SIZE_BYTES = 44;

interface MovieHeader {
  createdAtMs: number;
  durationSec: number | null;
}

async function readMovieHeader(
  source: ByteSource,
  box: Box,
): Promise<MovieHeader> {
  const view = await readPayload(source, box, MOVIE_HEADER_BYTES);
  const has64BitTimes = view.getUint8(0) === 1;
  const createdAtSec = has64BitTimes ? getUint64(view, 4) : view.getUint32(4);
  const timescale = view.getUint32(has64BitTimes ? 20 : 12);
  const duration = has64BitTimes ? getUint64(view, 24) : view.getUint32(16);
  // Some Android versions count from 1970 instead of 1904.
  const epochSec =
    createdAtSec >= SECONDS_FROM_1904_TO_1970 ? SECONDS_FROM_1904_TO_1970 : 0;
  // A fragmented file states no duration here; the server measures it.
  const hasDuration =
    timescale > 0 && duration > 0 && duration < UNKNOWN_DURATION;
  return {
    createdAtMs: (createdAtSec - epochSec) * 1000,
    durationSec: hasDuration ? duration / timescale : null,
  };
}

async function readVideoSize(
  source: ByteSource,
  movieBoxes: Box[],
): Promise<PixelSize> {
  for (const track of movieBoxes.filter(box => box.type === 'trak')) {
    const trackBoxes = await listBoxes(source, track);
    const mediaBoxes = await listChildren(source, trackBoxes, 'mdia');
    const handler = findBox(mediaBoxes, 'hdlr');
    const handlerType =
      handler && decodeLatin1(await readPayload(source, handler, 12), 8, 4);
    if (handlerType === 'vide') {
      const header = requireBox(trackBoxes, 'tkhd');
      const view = await readPayload(source, header, TRACK_HEADER_BYTES);
      const matrixOffset = view.byteLength - MATRIX_AND_SIZE_BYTES;
      const isSideways =
        Math.abs(view.getInt32(matrixOffset + 4)) >
        Math.abs(view.getInt32(matrixOffset));
      const width = view.getUint16(matrixOffset + 36);
      const height = view.getUint16(matrixOffset + 40);
      return orientSize({ width, height }, isSideways);
    }
  }
  throw new MediaFormatError('unsupportedType', 'Box moov has no video track');
}

function createHeaderTime(
  instantMs: number,
  utcOffsetMinutes: number | null,
): CaptureTime | null {
  if (!isPlausibleTime(instantMs)) {
    return null;
  }
  return utcOffsetMinutes === null
    ? { type: 'instant', instantMs }
    : { type: 'zoned', instantMs, utcOffsetMinutes };
}

/** Reads an MP4 or MOV file without touching its samples. */
export async function readMovie(
  source: ByteSource,
): Promise<Omit<MediaMetadata, 'kind'>> {
  const fileBoxes = await listBoxes(source);
  requireBox(fileBoxes, 'mdat');
  const movieBoxes = await listBoxes(source, requireBox(fileBoxes, 'moov'));
  const header = await readMovieHeader(source, requireBox(movieBoxes, 'mvhd'));
  const size = await readVideoSize(source, movieBoxes);
  const userData = await listChildren(source, movieBoxes, 'udta');
  const tags = await readMovieTags(source, movieBoxes, userData);

  const position =
    parseIso6709(tags.get('com.apple.quicktime.location.ISO6709')) ??
    parseIso6709(tags.get('©xyz')) ??
    (await readLocationBox(source, userData));
  // An export rewrites the header's time but keeps the tags.
  const captureTime =
    parseTimestamp(tags.get('com.apple.quicktime.creationdate')) ??
    parseTimestamp(tags.get('©day')) ??
    createHeaderTime(
      header.createdAtMs,
      parseUtcOffset(tags.get('com.samsung.android.utc_offset')),
    );
  return { ...size, durationSec: header.durationSec, position, captureTime };
}
