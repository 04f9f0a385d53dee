import type { Rgb } from './painter';

export interface Palette {
  /** From the top of the picture down to the horizon. */
  sky: [Rgb, Rgb, Rgb];
  light: Rgb;
  haze: Rgb;
  /** The colour of distant terrain, which darkens to `shadow` up close. */
  terrain: Rgb;
  shadow: Rgb;
  water: Rgb;
}

// prettier-ignore
export const PALETTES = {
  noon: { sky: [[28, 104, 206], [104, 176, 236], [214, 236, 246]], light: [255, 252, 236], haze: [190, 220, 240], terrain: [74, 116, 168], shadow: [12, 54, 54], water: [8, 150, 172] },
  dawn: { sky: [[68, 92, 176], [222, 160, 186], [255, 220, 172]], light: [255, 232, 200], haze: [240, 194, 192], terrain: [112, 102, 168], shadow: [24, 28, 68], water: [52, 74, 142] },
  golden: { sky: [[62, 138, 182], [236, 206, 160], [255, 196, 106]], light: [255, 240, 188], haze: [250, 206, 146], terrain: [128, 116, 116], shadow: [26, 44, 42], water: [26, 104, 122] },
  sunset: { sky: [[48, 42, 114], [214, 88, 116], [255, 184, 92]], light: [255, 214, 146], haze: [242, 140, 112], terrain: [116, 58, 112], shadow: [28, 16, 50], water: [56, 38, 100] },
  mist: { sky: [[96, 164, 178], [190, 222, 210], [252, 242, 208]], light: [255, 250, 222], haze: [214, 232, 212], terrain: [66, 134, 132], shadow: [8, 44, 44], water: [30, 112, 116] },
  night: { sky: [[4, 10, 36], [10, 34, 70], [24, 84, 104]], light: [150, 206, 214], haze: [34, 92, 112], terrain: [22, 50, 84], shadow: [3, 10, 24], water: [4, 18, 40] },
} satisfies Record<string, Palette>;
