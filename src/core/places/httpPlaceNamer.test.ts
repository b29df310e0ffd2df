import { COORDINATE_A } from '../../../test/support/factories';
import { createHttpPlaceNamer } from './httpPlaceNamer';

const RESPONSE_BODY = { name: 'Harbour Café', street: null, city: 'Porto', isoCountryCode: 'PT' };
const placeNamer = createHttpPlaceNamer({ backendUrl: 'https://backend.example/' });
const fetchSpy = jest.spyOn(globalThis, 'fetch');

beforeEach(() => {
  fetchSpy.mockReset().mockResolvedValue(Response.json(RESPONSE_BODY));
});
afterEach(() => jest.useRealTimers());

test('returns the response of the backend', async () => {
  expect(await placeNamer.name(COORDINATE_A)).toEqual(RESPONSE_BODY);
});

test('sends one rounded coordinate and nothing else', async () => {
  const stop = { latitude: 41.149612345, longitude: -8.610987654, name: 'Home', arrivedAtMs: 1 };

  await placeNamer.name(stop);

  expect(fetchSpy).toHaveBeenCalledWith('https://backend.example/geocode/reverse', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{"latitude":41.14961,"longitude":-8.61099}',
    credentials: 'omit',
    signal: expect.any(AbortSignal),
  });
});

test('sends nothing without a backend address', async () => {
  const lookup = createHttpPlaceNamer({ backendUrl: null }).name(COORDINATE_A);

  await expect(lookup).rejects.toMatchObject({ reason: 'not_configured' });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([400, 429, 503])('reports status %i as a refusal', async (status) => {
  fetchSpy.mockResolvedValue(Response.json(RESPONSE_BODY, { status }));

  await expect(placeNamer.name(COORDINATE_A)).rejects.toMatchObject({ reason: 'refused' });
});

test.each(['<html>Sign in to Wi-Fi</html>', '{"name":7}', ''])(
  'reports the body %j as a refusal',
  async (body) => {
    fetchSpy.mockResolvedValue(new Response(body));

    await expect(placeNamer.name(COORDINATE_A)).rejects.toMatchObject({ reason: 'refused' });
  },
);

test('reports a failed connection as unreachable', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  await expect(placeNamer.name(COORDINATE_A)).rejects.toMatchObject({ reason: 'unreachable' });
});

test('aborts the request after 10 seconds, and not before', async () => {
  jest.useFakeTimers();
  fetchSpy.mockImplementation(
    (_url, init) => new Promise((_resolve, reject) => (init!.signal!.onabort = reject)),
  );
  const onRejected = jest.fn();
  placeNamer.name(COORDINATE_A).catch(onRejected);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});
