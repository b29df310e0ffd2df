import { readBuildSettings } from '../../plugins/buildSettings';

const HTTP_URL = 'http://localhost:3000';

test('a release build refuses a backend without HTTPS', () => {
  expect(() => readBuildSettings({ BACKEND_URL: HTTP_URL })).toThrow('must start with https://');
});

test('a development build accepts a backend without HTTPS', () => {
  expect(readBuildSettings({ BACKEND_URL: HTTP_URL, APP_VARIANT: 'development' }).backendUrl).toBe(
    HTTP_URL,
  );
});

test('a production build requires a backend', () => {
  expect(() => readBuildSettings({ APP_VARIANT: 'production' })).toThrow('BACKEND_URL is required');
});
