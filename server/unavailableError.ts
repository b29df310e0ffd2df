import type { AlertCause } from './alerter';

/**
 * A dependency cannot answer, so the request gets 503. It deliberately has no `cause`: the
 * original error can contain the coordinate or the purchase token.
 */
export class UnavailableError extends Error {
  constructor(
    readonly dependency: 'database' | 'App Store' | 'Google Play',
    readonly errorCode: string,
    readonly alertCause?: AlertCause,
  ) {
    super(`${dependency} is unavailable (${errorCode}).`);
  }
}
