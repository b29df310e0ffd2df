import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { LocaleSource } from '../core/format/locale';

export function createPhoneLocale(): LocaleSource {
  return {
    getSettings() {
      const [{ languageTag, measurementSystem }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        languageTag,
        uses24HourClock: uses24hourClock ?? true,
        usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
        firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      };
    },
  };
}
