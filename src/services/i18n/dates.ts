import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { TFunction } from 'i18next';

dayjs.extend(utc);

// A fixed offset is exact for Hong Kong and needs no Intl time zone data.
const HONG_KONG_OFFSET_MINUTES = 480;

function convertToHongKongTime(timestamp?: string): Dayjs {
  return dayjs.utc(timestamp).add(HONG_KONG_OFFSET_MINUTES, 'minute');
}

/** Formats the Hong Kong date of an ISO `timestamp`, with the year unless it is the current one. */
export function formatDate(t: TFunction, timestamp: string): string {
  const date = convertToHongKongTime(timestamp);
  const isCurrentYear = date.isSame(convertToHongKongTime(), 'year');
  return date.format(t(isCurrentYear ? 'common.date.shortFormat' : 'common.date.longFormat'));
}

/** Formats the Hong Kong day and month of an ISO `timestamp`. */
export function formatShortDate(t: TFunction, timestamp: string): string {
  return convertToHongKongTime(timestamp).format(t('common.date.shortFormat'));
}

export function formatRelativeDate(t: TFunction, timestamp: string): string {
  const today = convertToHongKongTime().startOf('day');
  switch (today.diff(convertToHongKongTime(timestamp).startOf('day'), 'day')) {
    case 0:
      return t('common.date.today');
    case 1:
      return t('common.date.yesterday');
    default:
      return formatDate(t, timestamp);
  }
}

/** Formats the whole seconds of a duration as m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationSeconds: number): string {
  const totalSeconds = Math.max(Math.floor(durationSeconds), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
