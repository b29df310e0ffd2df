import { STORE_TIMEOUT_MS, verifyPurchase } from './verifyPurchase';

afterEach(() => jest.useRealTimers());

test('a store that does not answer in time is unavailable', async () => {
  jest.useFakeTimers();
  const verifiers = { ios: () => new Promise<never>(() => {}), android: null };

  const verification = verifyPurchase(verifiers, { platform: 'ios', purchaseToken: 'token' });
  jest.advanceTimersByTime(STORE_TIMEOUT_MS);

  await expect(verification).rejects.toMatchObject({ errorCode: 'TIMEOUT' });
});
