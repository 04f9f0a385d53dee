import { readFile } from 'node:fs/promises';

import type { Browser } from '@playwright/test';
import { BatteryFull, Wifi } from 'lucide-react';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

const FONT_PATH =
  'node_modules/pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2';
const JPEG_QUALITY = 80;
const OUTPUT_SCALE = 1.25;

const STATUS_ICONS = [Wifi, BatteryFull]
  .map(icon => renderToStaticMarkup(createElement(icon, { size: 20 })))
  .join('');

function renderImage(png: Buffer): string {
  return `<img src="data:image/png;base64,${png.toString('base64')}">`;
}

/** `dark` whitens the status bar; `inset` keeps `png` in the safe area. */
export function renderPhoneFrame(
  png: Buffer,
  variant: 'light' | 'dark' | 'inset' = 'light',
): string {
  return `<div class="phone ${variant}">
    ${renderImage(png)}
    <div class="status-bar">9:41<span>${STATUS_ICONS}</span></div>
  </div>`;
}

export function renderBrowserFrame(png: Buffer): string {
  return `<div class="browser">
    <div class="title-bar"><span></span><span></span><span></span></div>
    ${renderImage(png)}
  </div>`;
}

/** Lays out the HTML `frames` in one row and returns them as a JPEG. */
export async function composeFrames(
  browser: Browser,
  frames: string[],
): Promise<Buffer> {
  const page = await browser.newPage({ deviceScaleFactor: OUTPUT_SCALE });
  await page.setContent(`<!doctype html>${frames.join('')}`);
  await page.addStyleTag({ path: 'dev/screenshots/frames.css' });
  await page.addStyleTag({
    content: `@font-face {
      font-family: Pretendard;
      src: url(data:font/woff2;base64,${await readFile(FONT_PATH, 'base64')});
    }`,
  });
  return page
    .locator('body')
    .screenshot({ type: 'jpeg', quality: JPEG_QUALITY });
}
