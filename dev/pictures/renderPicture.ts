import { createCanvas } from '@napi-rs/canvas';

import { drawLandscape, type SceneName } from '../landscapes/drawLandscape';

const JPEG_QUALITY = 88;

export interface PictureOptions {
  seed: string;
  scene?: SceneName;
  width?: number;
  height?: number;
}

/** Returns a landscape as a JPEG without metadata. */
export function renderPicture({
  seed,
  scene,
  width = 1200,
  height = 1600,
}: PictureOptions): Promise<Buffer> {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  // The Skia context implements every drawing method of the DOM's.
  drawLandscape(context as unknown as CanvasRenderingContext2D, seed, scene);
  return canvas.encode('jpeg', JPEG_QUALITY);
}
