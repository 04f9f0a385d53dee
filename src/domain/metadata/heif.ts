import { listBoxes, requireBox } from './boxes';
import { orientSize } from './bytes';
import { loadTags, readCapture } from './exif';
import type { ByteSource, Capture, PixelSize } from './types';

/** Reads a HEIC or AVIF file, whose Exif item may lie after the pixel data. */
export async function readHeif(
  source: ByteSource,
): Promise<PixelSize & Capture> {
  const metaBox = requireBox(await listBoxes(source), 'meta');
  const head = await source.readBytes(0, metaBox.end);
  const ranges = (loadTags(head).metadataRange?.blocks ?? []).filter(
    ({ start, end }) => start < end && end <= source.byteSize,
  );
  const exifRanges = ranges.filter(({ type }) => type === 'exif');
  const xmpRange = ranges.find(({ type }) => type === 'xmp');
  const xmpBlock = xmpRange
    ? await source.readBytes(xmpRange.start, xmpRange.end - xmpRange.start)
    : null;

  // exifreader addresses items by file offset, so the unread gaps stay as zeros.
  const sparseFile = new Uint8Array(
    Math.max(head.length, ...exifRanges.map(range => range.end)),
  );
  sparseFile.set(head);
  for (const { start, end } of exifRanges) {
    sparseFile.set(await source.readBytes(start, end - start), start);
  }
  const tags = loadTags(sparseFile);

  const storedSize = {
    width: tags.file?.['Image Width']?.value ?? 0,
    height: tags.file?.['Image Height']?.value ?? 0,
  };
  // The container's rotation is authoritative; the Exif orientation repeats it.
  const isSideways = (tags.file?.Rotation?.value ?? 0) % 180 !== 0;
  return {
    ...orientSize(storedSize, isSideways),
    ...readCapture(tags, xmpBlock),
  };
}
