import { notificationAsync, selectionAsync } from 'expo-haptics';
import { createPhoneHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('a selection plays the selection feedback', () => {
  createPhoneHaptics().playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('a success plays the success notification', () => {
  createPhoneHaptics().playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('the rejection of a phone without a vibrator is handled', async () => {
  const feedback = Promise.reject(new Error('No vibrator.'));
  const catchSpy = jest.spyOn(feedback, 'catch');
  jest.mocked(selectionAsync).mockReturnValueOnce(feedback);

  createPhoneHaptics().playSelection();

  await expect(catchSpy.mock.results[0]!.value).resolves.toBeUndefined();
});
