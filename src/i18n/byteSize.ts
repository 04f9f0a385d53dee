import { i18n } from './instance';

const UNITS = [
  { name: 'terabytes', byteCount: 1e12 },
  { name: 'gigabytes', byteCount: 1e9 },
  { name: 'megabytes', byteCount: 1e6 },
] as const;
const SMALLEST_UNIT = { name: 'kilobytes', byteCount: 1e3 } as const;

/** Uses decimal units, with one fraction digit below 10. */
export function formatByteSize(byteSize: number): string {
  const unit =
    UNITS.find(({ byteCount }) => byteSize >= byteCount) ?? SMALLEST_UNIT;
  const value = byteSize / unit.byteCount;
  return i18n.t(`byteSize.${unit.name}`, {
    value: Number(value.toFixed(value < 10 ? 1 : 0)),
  });
}
