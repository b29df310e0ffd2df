import { getCalendars } from 'expo-localization';
import { createPhoneClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setSystemTimeZone(timeZone: string) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone, calendar: null, uses24hourClock: true, firstWeekday: 2 }]);
}

afterEach(() => jest.restoreAllMocks());

test('the offset follows a change of zone although Date keeps the old one', () => {
  setSystemTimeZone('Europe/Lisbon');
  const clock = createPhoneClock();

  setSystemTimeZone('Asia/Tokyo');

  expect(clock.getUtcOffsetMinutes()).toBe(540);
});

test('a zone that the bundled rules lack becomes a zone with the same offset', () => {
  setSystemTimeZone('America/Not_Yet_Listed');
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(180);

  expect(createPhoneClock().getTimeZone()).toBe('Etc/GMT+3');
});
