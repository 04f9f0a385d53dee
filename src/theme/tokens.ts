export const colors = {
  primary: '#1344FF',
  primaryPressed: '#0D34CC',
  primaryTint: '#F0F4FF',
  /** Lighter than `primaryTint`, which blends into `page`. */
  unreadBackground: '#F8F9FF',
  primaryTrack: '#E4EAFF',

  page: '#F1F3F5',
  card: '#FFFFFF',
  inset: '#F8F9FA',
  border: '#E5E7EB',
  borderStrong: '#D1D5DB',

  text: '#1A1A1A',
  textSecondary: '#4B5563',
  /** Meets AA contrast on `card` only. */
  textMuted: '#6B7280',

  onDark: '#FFFFFF',
  onDarkSecondary: 'rgba(255, 255, 255, 0.85)',
  onDarkTrack: 'rgba(255, 255, 255, 0.35)',
  onDarkControl: 'rgba(255, 255, 255, 0.2)',
  photoBackground: '#000000',
  photoControl: 'rgba(17, 20, 28, 0.6)',
  photoMark: 'rgba(17, 20, 28, 0.3)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  liveIndicator: '#4ADE80',
  mapBackground: '#DDE6DC',
  transparent: 'transparent',
} as const;

export const tones = {
  neutral: { text: colors.textSecondary, background: colors.page },
  primary: { text: colors.primary, background: colors.primaryTint },
  success: { text: '#15803D', background: '#F0FDF4' },
  warning: { text: '#B45309', background: '#FFFBEB' },
  danger: { text: '#D42020', background: '#FEF2F2' },
  accent: { text: '#6D28D9', background: '#F5F3FF' },
} as const;

export type Tone = keyof typeof tones;

export const illustrationColors = {
  skyTop: '#3D66FF',
  skyMiddle: '#8CA4FF',
  horizon: '#FFD9C0',
  sun: '#FFF3D1',
  sunStrong: '#FDE68A',
  snow: '#F0F4FF',
  ridgeFar: '#8DA1F2',
  ridgeMiddle: '#4C6BF0',
  ridgeNear: '#2143D6',
  ground: '#0C2494',
} as const;

/** Each weight is its own font file, named as the family. */
export const fonts = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 8,
  control: 14,
  card: 16,
  photoCard: 20,
  pill: 999,
} as const;

export const shadows = {
  floating: '0 2px 10px rgba(17, 20, 28, 0.16)',
} as const;

export const durationsMs = { fast: 120, normal: 200, slow: 280 } as const;

export const MIN_TOUCH_SIZE = 44;
