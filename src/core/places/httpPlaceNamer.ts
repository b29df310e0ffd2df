import * as v from 'valibot';
import { ReverseGeocodeResponseSchema, type ReverseGeocodeResponse } from '../backend/apiSchemas';
import { postToBackend } from '../backend/postToBackend';
import { NAME_LOOKUP_TIMEOUT_MS, PlaceNamerError, type PlaceNamer } from './placeNamer';

const ResponseBodySchema = v.pipe(v.string(), v.parseJson(), ReverseGeocodeResponseSchema);

/** Five decimals are about 1 m. More digits would only make a request more distinctive. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** The client of `POST /geocode/reverse`. Without `backendUrl` it sends nothing. */
export function createHttpPlaceNamer({ backendUrl }: { backendUrl: string | null }): PlaceNamer {
  return {
    async name({ latitude, longitude }): Promise<ReverseGeocodeResponse> {
      if (!backendUrl) throw new PlaceNamerError('not_configured', 'backendUrl is not set.');

      const response = await postToBackend({
        backendUrl,
        path: '/geocode/reverse',
        body: { latitude: roundDegrees(latitude), longitude: roundDegrees(longitude) },
        timeoutMs: NAME_LOOKUP_TIMEOUT_MS,
      });
      if (response.outcome !== 'answered') {
        throw new PlaceNamerError(response.outcome, `Name lookup failed: ${response.outcome}.`);
      }
      if (response.status !== 200) {
        throw new PlaceNamerError(
          'refused',
          `Name lookup returned HTTP status ${response.status}.`,
        );
      }
      const result = v.safeParse(ResponseBodySchema, response.body);
      if (!result.success) {
        throw new PlaceNamerError('refused', 'Name lookup returned an invalid response body.');
      }
      return result.output;
    },
  };
}
