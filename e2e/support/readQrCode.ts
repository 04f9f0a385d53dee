import { createCanvas, loadImage } from '@napi-rs/canvas';
import { expect, type Locator } from '@playwright/test';
import jsQR from 'jsqr';

const MARGIN_PX = 16;

async function decodeScreenshot(qrCode: Locator): Promise<string | undefined> {
  const image = await loadImage(await qrCode.screenshot({ scale: 'device' }));
  const size = image.width + 2 * MARGIN_PX;
  const context = createCanvas(size, size).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, size, size);
  context.drawImage(image, MARGIN_PX, MARGIN_PX);
  return jsQR(context.getImageData(0, 0, size, size).data, size, size)?.data;
}

/** Decodes the pixels on screen, as another phone's camera would. */
export async function readQrCode(qrCode: Locator): Promise<string> {
  let text: string | undefined;
  await expect
    .poll(async () => (text = await decodeScreenshot(qrCode)))
    .toBeDefined();
  return text!;
}
