import { createPhoneLocale } from './locale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-US', measurementSystem: 'us' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));

test('a phone in the United States gets miles, 12-hour time and Sunday first', () => {
  expect(createPhoneLocale().getSettings()).toEqual({
    languageTag: 'en-US',
    uses24HourClock: false,
    usesMiles: true,
    firstWeekday: 0,
  });
});
