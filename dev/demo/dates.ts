const MS_PER_DAY = 86_400_000;

/** Returns a UTC date as `YYYY-MM-DD`; a negative `dayCount` is in the future. */
export function getDateDaysAgo(dayCount: number): string {
  return new Date(Date.now() - dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 10);
}
