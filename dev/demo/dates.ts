const MS_PER_DAY = 86_400_000;

/** Returns a UTC date as `YYYY-MM-DD`. */
export function addDays(isoDate: string, dayCount: number): string {
  const date = new Date(Date.parse(isoDate) + dayCount * MS_PER_DAY);
  return date.toISOString().slice(0, 10);
}

export function getDateDaysAgo(dayCount: number): string {
  return addDays(new Date().toISOString(), -dayCount);
}
