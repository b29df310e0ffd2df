import { createAlerter } from './alerter';
import { createApp } from './app';
import type { ServerConfig } from './config';
import { createPool } from './database';
import { createAppStoreVerifier } from './entitlement/appStoreVerifier';
import { createPlayStoreVerifier } from './entitlement/playStoreVerifier';
import type { PurchaseVerifiers } from './entitlement/verifyPurchase';
import { reverseGeocode } from './gazetteer/reverseGeocode';
import type { Log } from './log';
import { UnavailableError } from './unavailableError';

export interface RunningServer {
  url: string;
  /** Finishes the requests and mail in flight, then closes the database connections. */
  stop(): Promise<void>;
}

export function createVerifiers({ appStore, playStore }: ServerConfig): PurchaseVerifiers {
  return {
    ios: appStore && createAppStoreVerifier(appStore),
    android: playStore && createPlayStoreVerifier(playStore),
  };
}

export async function startServer(
  config: ServerConfig,
  verifiers: PurchaseVerifiers,
  log: Log,
): Promise<RunningServer> {
  const alerter = createAlerter(config.mail, log);
  const pool = createPool(config, log);
  const app = await createApp({ config, pool, verifiers, alerter, log });
  const url = await app.listen({ host: config.host, port: config.port });
  log('info', `Listening at ${url}`);
  if (!verifiers.ios) log('warn', 'APP_STORE_* is not set. iOS purchases get 503.');
  if (!verifiers.android) log('warn', 'PLAY_STORE_* is not set. Android purchases get 503.');

  // Reports an outage or a missing gazetteer before the first request. Neither stops the server.
  try {
    await reverseGeocode(pool, { latitude: 0, longitude: 0 });
  } catch (error) {
    if (!(error instanceof UnavailableError && error.alertCause)) throw error;
    alerter.raiseAlert(error.alertCause, error.errorCode);
  }

  return {
    url,
    async stop() {
      await app.close();
      await Promise.all([pool.end(), alerter.flush()]);
    },
  };
}
