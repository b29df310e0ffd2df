import { isStorageLow } from './lowStorage';

test.each([
  { freeBytes: 200_000_000, requiredBytes: 0, isLow: false },
  { freeBytes: 199_999_999, requiredBytes: 0, isLow: true },
  { freeBytes: 250_000_000, requiredBytes: 60_000_000, isLow: true },
])('$freeBytes free bytes less $requiredBytes is low: $isLow', async (testCase) => {
  const fileStore = { getFreeBytes: async () => testCase.freeBytes };

  expect(await isStorageLow(fileStore, testCase.requiredBytes)).toBe(testCase.isLow);
});
