import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';

dayjs.extend(duration);

export const DATE_TIME_FORMAT = 'D MMM YYYY, HH:mm';

export const formatDate = time => dayjs(time).format('ddd D MMM YYYY');

export const formatDateTime = time => dayjs(time).format(DATE_TIME_FORMAT);

export const formatClockTime = time => dayjs(time).format('HH:mm:ss');

export const formatDuration = seconds => {
  const value = dayjs.duration(Math.round(seconds), 'seconds');
  return value.format(value.asHours() >= 1 ? 'H:mm:ss' : 'm:ss');
};

export const formatFileSize = sizeBytes =>
  sizeBytes < 1e6
    ? `${Math.ceil(sizeBytes / 1e3)} kB`
    : `${(sizeBytes / 1e6).toFixed(1)} MB`;
