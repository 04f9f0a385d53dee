import type { Tone } from './tokens';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'accent', 'warning'];

/** A name has the same initial and tone wherever it appears. */
export function getAvatar(name: string): { initial: string; tone: Tone } {
  const [initial = ''] = name.trim().toUpperCase();
  const toneIndex = (initial.codePointAt(0) ?? 0) % AVATAR_TONES.length;
  return { initial, tone: AVATAR_TONES[toneIndex] ?? 'primary' };
}
