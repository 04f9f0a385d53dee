export { expect } from '@playwright/test';

export type { Device } from './Device';
export { test } from './fixtures';
export { createPhoto, createVideo, readMediaFile } from './media';
