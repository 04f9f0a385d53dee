import type { MediaKind } from '../types';
import { decodeLatin1, toView } from './bytes';
import type { MediaFormat } from './types';

export const SIGNATURE_BYTES = 64;

const AVIF_BRANDS = ['avif', 'avis'];
const HEIF_BRANDS = ['heic', 'heix', 'heim', 'heis', 'hevc', 'mif1', 'msf1'];
const CANON_RAW_BRAND = 'crx ';
/** QuickTime files older than the `ftyp` box start with one of these boxes. */
const QUICKTIME_BOX_TYPES = ['moov', 'mdat', 'wide', 'free', 'skip'];

function detectBrandedFormat(brands: string[]): MediaFormat | null {
  if (brands.some(brand => AVIF_BRANDS.includes(brand))) {
    return 'avif';
  }
  if (brands.some(brand => HEIF_BRANDS.includes(brand))) {
    return 'heic';
  }
  if (brands[0] === CANON_RAW_BRAND) {
    return null;
  }
  // Phone makers invent MP4 brands, so any other brand is read as MP4.
  return brands[0] === 'qt  ' ? 'mov' : 'mp4';
}

/** `head` is the first `SIGNATURE_BYTES` of the file. Null if unsupported. */
export function detectFormat(head: Uint8Array): MediaFormat | null {
  const view = toView(head);
  const text = decodeLatin1(view);
  if (text.startsWith('\xff\xd8\xff')) {
    return 'jpeg';
  }
  if (text.startsWith('\x89PNG\r\n\x1a\n')) {
    return 'png';
  }
  if (text.startsWith('RIFF') && text.startsWith('WEBP', 8)) {
    return 'webp';
  }
  const boxType = text.slice(4, 8);
  if (boxType === 'ftyp') {
    const brands = text.slice(8, view.getUint32(0)).match(/[^]{4}/g) ?? [];
    return detectBrandedFormat(brands);
  }
  return QUICKTIME_BOX_TYPES.includes(boxType) ? 'mov' : null;
}

export function getMediaKind(format: MediaFormat): MediaKind {
  return format === 'mp4' || format === 'mov' ? 'video' : 'photo';
}
