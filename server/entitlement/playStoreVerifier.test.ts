import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import type { MockResponse } from '../testing/mockHttpServer';
import {
  createErrorResponse,
  createPurchaseResponse,
  startMockPlayStore,
  type MockPlayStore,
} from '../testing/mockPlayStore';
import { createPlayStoreVerifier } from './playStoreVerifier';

let playStore: MockPlayStore;

beforeEach(async () => {
  playStore = await startMockPlayStore();
});
afterEach(() => playStore.stop());

function verifyWithResponse(response: MockResponse, token = 'token') {
  playStore.responsesByToken.set(token, response);
  return playStore.verifier(token);
}

test.each([
  ['PURCHASED', 'owned'],
  ['PENDING', 'pending'],
  ['CANCELLED', 'not_owned'],
])('purchase state %s is %s', async (purchaseState, expected) => {
  expect(await verifyWithResponse(createPurchaseResponse(purchaseState))).toBe(expected);
});

test('a purchase of another product is not owned', async () => {
  expect(await verifyWithResponse(createPurchaseResponse('PURCHASED', 'tip'))).toBe('not_owned');
});

test('a token with URL syntax reaches the API as one path segment', async () => {
  expect(await verifyWithResponse(createPurchaseResponse('PURCHASED'), 'a/b?c#d')).toBe('owned');
});

test.each([400, 404, 410])('HTTP %i for the token is not owned', async (status) => {
  expect(await verifyWithResponse(createErrorResponse(status))).toBe('not_owned');
});

test('an unknown purchase state is unavailable', async () => {
  await expect(
    verifyWithResponse(createPurchaseResponse('PURCHASE_STATE_UNSPECIFIED')),
  ).rejects.toMatchObject({ errorCode: 'UNKNOWN_PURCHASE_STATE' });
});

test.each([429, 500, 503])('HTTP %i is unavailable without an alert', async (status) => {
  await expect(verifyWithResponse(createErrorResponse(status))).rejects.toMatchObject({
    errorCode: `HTTP ${status}`,
    alertCause: undefined,
  });
});

test.each([
  [401, 'authError'],
  [403, 'permissionDenied'],
  [404, 'applicationNotFound'],
])('HTTP %i %s is unavailable and requests an alert', async (status, reason) => {
  await expect(verifyWithResponse(createErrorResponse(status, reason))).rejects.toMatchObject({
    alertCause: 'play_store_credentials_rejected',
  });
});

test('a rejected service account is not mistaken for an invalid purchase token', async () => {
  playStore.rejectServiceAccount();

  await expect(playStore.verifier('token')).rejects.toMatchObject({
    alertCause: 'play_store_credentials_rejected',
  });
});

test('an unreachable store is unavailable', async () => {
  await verifyWithResponse(createPurchaseResponse('PURCHASED'));
  await playStore.stop();

  await expect(playStore.verifier('token')).rejects.toMatchObject({ errorCode: 'NO_RESPONSE' });
});

test('an invalid service account file is reported with its setting', () => {
  const serviceAccountPath = join(createTemporaryDirectory(), 'account.json');
  writeFileSync(serviceAccountPath, '{"client_email": "a@example.org", "private_key": "x"}');

  expect(() => createPlayStoreVerifier({ packageName: 'app', serviceAccountPath })).toThrow(
    /PLAY_STORE_SERVICE_ACCOUNT_FILE/,
  );
});
