import { createPhoneScreenWakeLock } from './screenWakeLock';

/** The screen stays on while the library holds any tag. */
const mockActiveTags = new Set<string>();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockActiveTags.delete(tag),
}));

beforeEach(() => mockActiveTags.clear());

test('releasing the only lock lets the screen turn off', () => {
  const release = createPhoneScreenWakeLock().acquire();

  release();

  expect(mockActiveTags.size).toBe(0);
});

test('releasing one of two locks keeps the screen on', () => {
  const wakeLock = createPhoneScreenWakeLock();
  const releaseFirst = wakeLock.acquire();
  wakeLock.acquire();

  releaseFirst();

  expect(mockActiveTags.size).toBe(1);
});
