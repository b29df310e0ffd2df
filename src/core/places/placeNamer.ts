import type { ReverseGeocodeResponse } from '../backend/apiSchemas';
import type { Coordinate } from '../geo/coordinate';
import { SECOND_MS } from '../time/durations';

export const NAME_LOOKUP_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * `not_configured`: the build has no backend address. `unreachable`: the connection failed.
 * `refused`: the backend answered with an error status or an invalid body.
 */
export type NameLookupFailure = 'not_configured' | 'unreachable' | 'timeout' | 'refused';

export class PlaceNamerError extends Error {
  constructor(
    readonly reason: NameLookupFailure,
    message: string,
  ) {
    super(message);
    this.name = 'PlaceNamerError';
  }
}

export interface PlaceNamer {
  /** Settles within `NAME_LOOKUP_TIMEOUT_MS`. Rejects with a `PlaceNamerError`. */
  name(coordinate: Coordinate): Promise<ReverseGeocodeResponse>;
}
