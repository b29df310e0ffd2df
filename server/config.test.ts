import { readServerConfig } from './config';

const DATABASE_URL = 'postgresql:///gazetteer';

test('the server binds to loopback unless HOST is set', () => {
  expect(readServerConfig({ DATABASE_URL }).host).toBe('127.0.0.1');
});

test('an empty setting counts as unset', () => {
  expect(readServerConfig({ DATABASE_URL, HOST: '', SMTP_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    mail: null,
  });
});

test.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['ALERT_EMAIL', { SMTP_URL: 'smtp://mail.example.org' }],
  ['SMTP_URL', { ALERT_EMAIL: 'operator@example.org' }],
  ['APP_STORE_APP_ID', { APP_STORE_BUNDLE_ID: 'org.example.journal' }],
  ['PLAY_STORE_SERVICE_ACCOUNT_FILE', { PLAY_STORE_PACKAGE_NAME: 'org.example.journal' }],
])('a missing %s is named in the error', (name, settings) => {
  expect(() => readServerConfig({ DATABASE_URL, ...settings })).toThrow(`${name} is not set`);
});

test.each([
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUSTED_PROXIES', 'true'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => readServerConfig({ DATABASE_URL, [name]: value })).toThrow(`${name} must be`);
});

test('the error for an invalid DATABASE_URL omits its password', () => {
  expect(() => readServerConfig({ DATABASE_URL: 'mysql://user:secret@host/db' })).toThrow(
    /^DATABASE_URL must start with postgresql:\/\/\.$/,
  );
});
