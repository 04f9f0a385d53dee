import type { MediaKind } from '../../src/domain/types';

const THUMBNAIL_SIZE = 280;

async function decodeFirstFrame(blob: Blob): Promise<ImageBitmap> {
  const video = document.createElement('video');
  video.src = URL.createObjectURL(blob);
  video.currentTime = 0.1;
  try {
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = reject;
    });
    return await createImageBitmap(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}

/** Returns a data URL, which stays valid after a reload like the phone's URIs. */
export async function createThumbnail(
  blob: Blob,
  kind: MediaKind,
): Promise<string> {
  const canvas = document.createElement('canvas');
  canvas.width = canvas.height = THUMBNAIL_SIZE;
  const context = canvas.getContext('2d')!;
  try {
    const image = await (kind === 'video'
      ? decodeFirstFrame(blob)
      : createImageBitmap(blob));
    const side = Math.min(image.width, image.height);
    context.imageSmoothingQuality = 'high';
    context.scale(THUMBNAIL_SIZE / side, THUMBNAIL_SIZE / side);
    context.drawImage(
      image,
      (side - image.width) / 2,
      (side - image.height) / 2,
    );
  } catch {
    // Chromium decodes neither HEIC nor HEVC.
    context.fillStyle = '#9CA3AF';
    context.fillRect(0, 0, THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}
