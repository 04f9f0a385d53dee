import { type ByteSource, MediaFormatError, type PixelSize } from './types';

/** Rejects with `corruptFile` when the file ends inside the range. */
export async function readView(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > source.byteSize) {
    throw new MediaFormatError(
      'corruptFile',
      `Range ${offset}+${length} exceeds byteSize ${source.byteSize}`,
    );
  }
  return toView(await source.readBytes(offset, length));
}

export function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Maps each byte to one character; stops at the end of `view`. */
export function decodeLatin1(
  view: DataView,
  offset = 0,
  length = view.byteLength,
): string {
  const end = Math.min(offset + length, view.byteLength);
  let text = '';
  for (let index = offset; index < end; index += 1) {
    text += String.fromCharCode(view.getUint8(index));
  }
  return text;
}

export function orientSize(size: PixelSize, isSideways: boolean): PixelSize {
  return isSideways ? { width: size.height, height: size.width } : size;
}
