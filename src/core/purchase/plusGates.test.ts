import { canCreateEntryType, getFirstAllowedDay } from './plusGates';

test.each(['text', 'photo'] as const)('a %s entry is free', (type) => {
  expect(canCreateEntryType(type, false)).toBe(true);
});

test.each(['voice', 'video', 'file'] as const)('a %s entry needs Plus', (type) => {
  expect([canCreateEntryType(type, false), canCreateEntryType(type, true)]).toEqual([false, true]);
});

describe('getFirstAllowedDay', () => {
  test('is 30 days ago without Plus', () => {
    expect(getFirstAllowedDay('2026-05-04', false)).toBe('2026-04-04');
  });

  test('has no limit with Plus', () => {
    expect(getFirstAllowedDay('2026-05-04', true)).toBeNull();
  });
});
