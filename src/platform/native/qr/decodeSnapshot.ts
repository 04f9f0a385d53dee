import decodeQrCode from 'jsqr';
import type { Image } from 'react-native-nitro-image';

// Decoding runs on the JavaScript thread, in time proportional to the pixel count.
const MAX_SHORT_EDGE_PIXELS = 480;

/** Returns the text of the QR code in `snapshot`, and releases its bitmap. */
export async function decodeSnapshot(snapshot: Image): Promise<string | null> {
  const shortEdge = Math.min(snapshot.width, snapshot.height);
  const scale = Math.min(1, MAX_SHORT_EDGE_PIXELS / shortEdge);
  const image = await snapshot.resizeAsync(
    Math.round(snapshot.width * scale),
    Math.round(snapshot.height * scale),
  );
  // Android bitmaps are RGBA, the layout that the decoder expects.
  const { buffer, width, height } = await image.toRawPixelDataAsync();
  image.dispose();
  snapshot.dispose();

  const code = decodeQrCode(new Uint8ClampedArray(buffer), width, height, {
    inversionAttempts: 'dontInvert',
  });
  return code?.data || null;
}
