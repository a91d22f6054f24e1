import dayjs from 'dayjs';

/** Uses the 24-hour clock, as running orders and studio clocks do. */
export const formatTime = timestamp => dayjs(timestamp).format('HH:mm');

export const formatDay = (timestamp, now = dayjs()) => {
  const date = dayjs(timestamp);
  if (date.isSame(now, 'day')) {
    return 'Today';
  }
  if (date.add(1, 'day').isSame(now, 'day')) {
    return 'Yesterday';
  }
  return date.format(date.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
};

/** Returns the time for a timestamp of the current day, and the day for any other. */
export const formatTimeOrDay = (timestamp, now = dayjs()) =>
  dayjs(timestamp).isSame(now, 'day')
    ? formatTime(timestamp)
    : formatDay(timestamp, now);
