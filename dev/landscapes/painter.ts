import seedrandom from 'seedrandom';
import { createNoise2D } from 'simplex-noise';

export type Rgb = [red: number, green: number, blue: number];

export interface Painter {
  context: CanvasRenderingContext2D;
  width: number;
  height: number;
  /** A thousandth of the height, so that shapes scale with the picture. */
  unit: number;
  getRandom(minimum: number, maximum: number): number;
  /** Fractal noise in about [-1, 1]. */
  getNoise(x: number, y: number, octaveCount?: number): number;
}

export function createPainter(
  context: CanvasRenderingContext2D,
  seed: string,
): Painter {
  const random = seedrandom(seed);
  const noise = createNoise2D(random);
  const { width, height } = context.canvas;
  return {
    context,
    width,
    height,
    unit: height / 1000,
    getRandom: (minimum, maximum) => minimum + random() * (maximum - minimum),
    getNoise(x, y, octaveCount = 5) {
      let sum = 0;
      for (let octave = 0; octave < octaveCount; octave++) {
        sum += noise(x * 2 ** octave, y * 2 ** octave) / 2.1 ** octave;
      }
      return sum / 1.5;
    },
  };
}

export function pickRandom<Item>(painter: Painter, items: Item[]): Item {
  return items[Math.floor(painter.getRandom(0, items.length))]!;
}

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return from.map(
    (channel, index) => channel + (to[index]! - channel) * fraction,
  ) as Rgb;
}

export function formatColor(color: Rgb, alpha = 1): string {
  return `rgba(${color.map(Math.round).join(',')},${alpha.toFixed(3)})`;
}

export function createVerticalGradient(
  { context }: Painter,
  top: number,
  bottom: number,
  colors: string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  return gradient;
}

export function drawGlow(
  { context }: Painter,
  [x, y]: [number, number],
  [radiusX, radiusY]: [number, number],
  color: Rgb,
  alpha: number,
): void {
  context.save();
  context.transform(radiusX, 0, 0, radiusY, x, y);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, formatColor(color, alpha));
  gradient.addColorStop(0.4, formatColor(color, alpha * 0.4));
  gradient.addColorStop(1, formatColor(color, 0));
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

export function tracePolygon(
  { context }: Painter,
  points: [number, number][],
): void {
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.closePath();
}
