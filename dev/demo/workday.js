import { TZDate } from '@date-fns/tz';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Converts "HH:MM" to minutes after midnight. */
export function toMinuteOfDay(clockTime) {
  const [hours, minutes] = clockTime.split(':').map(Number);
  return hours * 60 + minutes;
}

/** Today is simulated up to this minute whatever the hour, so it always has both sales made and stops left. */
export const MORNING_END_MINUTE = toMinuteOfDay('11:30');

/** Returns the ISO time of `minute` on `date`. A morning that is not over at `now` is compressed to end at `now`. */
export function getEventTime({ date, minute, timeZone, now }) {
  const [year, month, day] = date.split('-').map(Number);
  const midnight = new TZDate(year, month - 1, day, timeZone).getTime();
  const scale = Math.min(1, (now - midnight) / (MORNING_END_MINUTE * MILLISECONDS_PER_MINUTE));
  return new Date(midnight + minute * MILLISECONDS_PER_MINUTE * scale).toISOString();
}
