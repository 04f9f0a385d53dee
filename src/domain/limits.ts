/** Maximum text lengths in Unicode code points, as the server counts them. */
export const MAX_TEXT_LENGTH = {
  tripTitle: 80,
  tripDescription: 2000,
  placeName: 120,
  stepText: 5000,
  comment: 1000,
  displayName: 40,
} as const;

export const MAX_MEDIA_PER_STEP = 30;
export const MAX_PHOTO_BYTES = 100_000_000;
export const MAX_PHOTO_PIXELS = 200_000_000;
export const MAX_VIDEO_BYTES = 500_000_000;
export const MAX_VIDEO_DURATION_SEC = 180;

export function countCodePoints(text: string): number {
  return [...text].length;
}
