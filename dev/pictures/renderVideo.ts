import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { renderPicture } from './renderPicture';

export interface VideoOptions {
  seed: string;
  durationSec?: number;
  takenAt?: string;
}

/** Returns an H.264 MP4 that pans across a coast to the sound of surf. Needs ffmpeg. */
export async function renderVideo({
  seed,
  durationSec = 5,
  takenAt,
}: VideoOptions): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'roampost-video-'));
  try {
    await writeFile(
      path.join(directory, 'picture.jpg'),
      await renderPicture({ seed, scene: 'coast', width: 1100, height: 960 }),
    );
    await promisify(execFile)(
      'ffmpeg',
      [
        ['-loop', '1', '-i', 'picture.jpg'],
        ['-f', 'lavfi', '-i', 'anoisesrc=color=brown:amplitude=0.2:seed=1'],
        ['-t', String(durationSec)],
        ['-vf', `crop=540:960:(iw-ow)*t/${durationSec}:0,format=yuv420p`],
        ['-c:v', 'libx264', '-preset', 'ultrafast', '-c:a', 'aac'],
        takenAt ? ['-metadata', `creation_time=${takenAt}`] : [],
        ['video.mp4'],
      ].flat(),
      { cwd: directory },
    );
    return await readFile(path.join(directory, 'video.mp4'));
  } finally {
    await rm(directory, { recursive: true });
  }
}
