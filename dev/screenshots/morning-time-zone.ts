const LOCAL_HOUR = 9;
const MIN_OFFSET_HOURS = -12;

/** Returns a zone in which the hour of `nowMs` is `LOCAL_HOUR`, so that the seeded shift falls within one day. */
export function getMorningTimeZone(nowMs: number): string {
  const hourDifference = LOCAL_HOUR - new Date(nowMs).getUTCHours();
  const offsetHours = hourDifference < MIN_OFFSET_HOURS ? hourDifference + 24 : hourDifference;
  if (offsetHours === 0) return 'UTC';
  // The sign in the name of an Etc zone is the opposite of its offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
