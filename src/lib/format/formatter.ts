import { DateTime } from 'luxon';
import type { TemperatureUnit } from '@/domain/settings/settings.schema';
import { getMinuteOfDay, type LocalDate } from '@/domain/time/localTime';
import type { TimeRange } from '@/domain/time/timeRange';

export type Locale = {
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
  temperatureUnit: TemperatureUnit;
};

/** The formats that depend on the phone's locale. Words stay in English. */
export type Formatter = {
  locale: Locale;
  temperatureSymbol: string;
  formatNumber: (value: number, fractionDigits?: number) => string;
  formatSignedNumber: (value: number, fractionDigits?: number) => string;
  /** Keeps every digit and adds no grouping, for a value that the user typed or will edit. */
  formatExactNumber: (value: number) => string;
  formatEnergy: (energyWh: number) => string;
  formatTemperature: (tempC: number) => string;
  /** "2:00 pm" or "14:00". */
  formatMinuteOfDay: (minuteOfDay: number) => string;
  /** "9 am", "Noon" or "09:00". */
  formatHourLabel: (minuteOfDay: number) => string;
  formatTime: (timeMs: number, tz: string) => string;
  /** "2 pm" on the hour, otherwise as `formatTime`. */
  formatShortTime: (timeMs: number, tz: string) => string;
  formatTimeRange: (range: TimeRange, tz: string) => string;
  /** "30 Jun" or "Jun 30". */
  formatDate: (date: LocalDate) => string;
  /** "Wed 30 Jun". */
  formatDateWithWeekday: (date: LocalDate) => string;
  formatDateRange: (firstDate: LocalDate, lastDate: LocalDate) => string;
};

export const NO_BREAK_SPACE = '\u00a0';

/** Formats `date` with a Luxon `pattern`. */
export function formatDatePattern(date: LocalDate, pattern: string): string {
  return DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(pattern);
}

export function createFormatter(locale: Locale): Formatter {
  const isFahrenheit = locale.temperatureUnit === 'fahrenheit';
  const datePattern = /-(US|CA)$/.test(locale.languageTag) ? 'MMM d' : 'd MMM';

  function formatNumber(value: number, fractionDigits = 0): string {
    const digits = Math.abs(value).toFixed(fractionDigits);
    const [integer, ...fraction] = digits.split('.');
    const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, locale.groupSeparator);
    const sign = value < 0 && Number(digits) > 0 ? '−' : '';
    return sign + [groupedInteger, ...fraction].join(locale.decimalSeparator);
  }

  function formatMinuteOfDay(minuteOfDay: number): string {
    const hour = Math.floor(minuteOfDay / 60) % 24;
    const minute = String(minuteOfDay % 60).padStart(2, '0');
    if (locale.uses24HourClock) return `${String(hour).padStart(2, '0')}:${minute}`;
    return `${hour % 12 || 12}:${minute}${NO_BREAK_SPACE}${hour < 12 ? 'am' : 'pm'}`;
  }

  function formatShortMinuteOfDay(minuteOfDay: number): string {
    const text = formatMinuteOfDay(minuteOfDay);
    return locale.uses24HourClock ? text : text.replace(':00', '');
  }

  function formatTime(timeMs: number, tz: string): string {
    return formatMinuteOfDay(getMinuteOfDay(timeMs, tz));
  }

  function formatDate(date: LocalDate): string {
    return formatDatePattern(date, datePattern);
  }

  return {
    locale,
    temperatureSymbol: isFahrenheit ? '°F' : '°C',
    formatNumber,
    formatSignedNumber: (value, fractionDigits) =>
      (Number(value.toFixed(fractionDigits)) > 0 ? '+' : '') + formatNumber(value, fractionDigits),
    formatExactNumber: (value) => String(value).replace('.', locale.decimalSeparator),
    formatEnergy: (energyWh) => `${formatNumber(energyWh)}${NO_BREAK_SPACE}Wh`,
    formatTemperature: (tempC) => formatNumber(isFahrenheit ? tempC * 1.8 + 32 : tempC),
    formatMinuteOfDay,
    formatHourLabel: (minuteOfDay) =>
      minuteOfDay === 12 * 60 && !locale.uses24HourClock
        ? 'Noon'
        : formatShortMinuteOfDay(minuteOfDay),
    formatTime,
    formatShortTime: (timeMs, tz) => formatShortMinuteOfDay(getMinuteOfDay(timeMs, tz)),
    formatTimeRange: (range, tz) =>
      `${formatTime(range.startMs, tz)} – ${formatTime(range.endMs, tz)}`,
    formatDate,
    formatDateWithWeekday: (date) => formatDatePattern(date, `ccc ${datePattern}`),
    formatDateRange: (firstDate, lastDate) =>
      firstDate === lastDate
        ? formatDate(firstDate)
        : `${formatDate(firstDate)} – ${formatDate(lastDate)}`,
  };
}
