import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APIError, AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { createTemporaryDirectory } from '../../dev/node/temporaryDirectories';
import { createAppStoreSigner, encodeSegment, generateKeyPair } from '../testing/appStoreSigner';
import { startMockHttpServer, type MockResponse } from '../testing/mockHttpServer';
import { createAppStoreVerifier } from './appStoreVerifier';

const { config, signTransaction } = createAppStoreSigner();
const revocationDate = Date.parse('2025-06-01T00:00:00Z');

describe('without an API key', () => {
  const verify = createAppStoreVerifier(config);

  test('a purchase of Plus is owned after its signing certificate has expired', async () => {
    expect(await verify(signTransaction())).toBe('owned');
  });

  test('a Sandbox purchase is owned, as App Review requires', async () => {
    expect(await verify(signTransaction({ environment: 'Sandbox' }))).toBe('owned');
  });

  test.each([
    ['another product', { productId: 'tip' }],
    ['another bundle', { bundleId: 'org.example.other' }],
    ['a revocation date', { revocationDate }],
    ['the Xcode environment', { environment: 'Xcode' }],
    ['the LocalTesting environment', { environment: 'LocalTesting' }],
    ['a signing date outside the certificate validity', { signedDate: Date.parse('2020-01-01') }],
  ])('a transaction with %s is not owned', async (_description, overrides) => {
    expect(await verify(signTransaction(overrides))).toBe('not_owned');
  });

  test('a transaction under an untrusted root is not owned', async () => {
    expect(await verify(createAppStoreSigner().signTransaction())).toBe('not_owned');
  });

  test('a transaction with the signature of another payload is not owned', async () => {
    const [header, payload] = signTransaction().split('.');
    const signature = signTransaction({ productId: 'tip' }).split('.')[2];

    expect(await verify(`${header}.${payload}.${signature}`)).toBe('not_owned');
  });

  test('an unsigned transaction is not owned', async () => {
    const payload = signTransaction().split('.')[1];

    expect(await verify(`${encodeSegment({ alg: 'none' })}.${payload}.`)).toBe('not_owned');
  });

  test('text that is not a transaction is not owned', async () => {
    expect(await verify('receipt')).toBe('not_owned');
  });
});

describe('with an API key', () => {
  const keyPath = join(createTemporaryDirectory(), 'key.p8');
  writeFileSync(keyPath, generateKeyPair().privateKey);
  const apiKey = { path: keyPath, keyId: 'KEY', issuerId: 'ISSUER' };

  async function verifyAgainstApi(apiResponse: MockResponse) {
    const api = await startMockHttpServer(({ url }) =>
      url === '/inApps/v1/transactions/2000000123' ? apiResponse : { status: 500, body: {} },
    );
    class MockApiClient extends AppStoreServerAPIClient {
      protected override makeFetchRequest(path: string) {
        return fetch(api.url + path) as never;
      }
    }
    const verify = createAppStoreVerifier({ ...config, apiKey }, MockApiClient);
    return verify(signTransaction()).finally(api.stop);
  }

  test('a purchase that the API confirms is owned', async () => {
    const body = { signedTransactionInfo: signTransaction() };

    expect(await verifyAgainstApi({ status: 200, body })).toBe('owned');
  });

  test('a purchase that was refunded after signing is not owned', async () => {
    const body = { signedTransactionInfo: signTransaction({ revocationDate }) };

    expect(await verifyAgainstApi({ status: 200, body })).toBe('not_owned');
  });

  test('a transaction that the API does not know is not owned', async () => {
    const body = { errorCode: APIError.TRANSACTION_ID_NOT_FOUND };

    expect(await verifyAgainstApi({ status: 404, body })).toBe('not_owned');
  });

  test('a rejected key is unavailable and requests an alert', async () => {
    await expect(verifyAgainstApi({ status: 401, body: {} })).rejects.toMatchObject({
      alertCause: 'app_store_credentials_rejected',
    });
  });

  test('an API outage is unavailable without an alert', async () => {
    await expect(verifyAgainstApi({ status: 503, body: {} })).rejects.toMatchObject({
      errorCode: 'HTTP 503',
      alertCause: undefined,
    });
  });
});

test('a missing root certificate file is reported with its setting', () => {
  const rootCertificatePaths = [join(createTemporaryDirectory(), 'absent.cer')];

  expect(() => createAppStoreVerifier({ ...config, rootCertificatePaths })).toThrow(
    /APP_STORE_ROOT_CERTIFICATE_FILES.*absent\.cer/,
  );
});
