import { getCalendars, getLocales } from 'expo-localization';
import type { LocaleSource } from './locale.types';

export function createLocaleSource(): LocaleSource {
  return {
    getLocale() {
      const [locale] = getLocales();
      return {
        languageTag: locale.languageTag,
        decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
        groupSeparator: locale.digitGroupingSeparator ?? '',
        uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
        temperatureUnit: locale.temperatureUnit ?? 'celsius',
      };
    },
  };
}
