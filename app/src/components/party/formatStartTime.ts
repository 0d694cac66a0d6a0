import { formatMonthDay, formatWeekdayTime } from '../../utils/formatTime';

/** Returns "Friday 7:00 PM, Mar 5" in the device's time zone. */
export function formatStartTime(isoTime: string): string {
  return `${formatWeekdayTime(isoTime)}, ${formatMonthDay(isoTime)}`;
}
