import * as v from 'valibot';
import { ReverseGeocodeResponseSchema, type ReverseGeocodeResponse } from '../backend/apiSchemas';
import type { Coordinate } from '../geo/coordinate';
import { NAME_LOOKUP_TIMEOUT_MS, PlaceNamerError, type PlaceNamer } from './placeNamer';

const ResponseBodySchema = v.pipe(v.string(), v.parseJson(), ReverseGeocodeResponseSchema);

/** Five decimals are about 1 m. More digits would only make a request more distinctive. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

async function postCoordinate(
  url: string,
  { latitude, longitude }: Coordinate,
): Promise<{ status: number; body: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), NAME_LOOKUP_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        latitude: roundDegrees(latitude),
        longitude: roundDegrees(longitude),
      }),
      // A cookie would link the requests of one phone.
      credentials: 'omit',
      signal: controller.signal,
    });
    return { status: response.status, body: await response.text() };
  } catch {
    throw controller.signal.aborted
      ? new PlaceNamerError('timeout', `Name lookup exceeded ${NAME_LOOKUP_TIMEOUT_MS} ms.`)
      : new PlaceNamerError('unreachable', 'Name lookup could not connect to backendUrl.');
  } finally {
    clearTimeout(timer);
  }
}

/** The client of `POST /geocode/reverse`. Without `backendUrl` it sends nothing. */
export function createHttpPlaceNamer({ backendUrl }: { backendUrl: string | null }): PlaceNamer {
  return {
    async name(coordinate): Promise<ReverseGeocodeResponse> {
      if (!backendUrl) throw new PlaceNamerError('not_configured', 'backendUrl is not set.');

      const url = `${backendUrl.replace(/\/+$/, '')}/geocode/reverse`;
      const { status, body } = await postCoordinate(url, coordinate);
      if (status !== 200) {
        throw new PlaceNamerError('refused', `Name lookup returned HTTP status ${status}.`);
      }
      const result = v.safeParse(ResponseBodySchema, body);
      if (!result.success) {
        throw new PlaceNamerError('refused', 'Name lookup returned an invalid response body.');
      }
      return result.output;
    },
  };
}
