import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import type { Pool } from 'pg';
import * as v from 'valibot';
import {
  EntitlementRequestSchema,
  ReverseGeocodeRequestSchema,
  type EntitlementResponse,
} from '../src/core/backend/apiSchemas';
import type { Alerter } from './alerter';
import type { ServerConfig } from './config';
import { queryRow } from './database';
import { verifyPurchase, type PurchaseVerifiers } from './entitlement/verifyPurchase';
import { reverseGeocode } from './gazetteer/reverseGeocode';
import { getErrorCode, type Log } from './log';
import { UnavailableError } from './unavailableError';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
/** The limiter evicts the least recently seen client beyond this count. */
const RATE_LIMIT_CLIENT_COUNT = 100_000;

const CLIENT_ERRORS: Record<number, string> = {
  413: 'body_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

interface AppDependencies {
  config: Pick<ServerConfig, 'rateLimitPerMinute' | 'trustedProxies'>;
  pool: Pool;
  verifiers: PurchaseVerifiers;
  alerter: Alerter;
  log: Log;
}

/** Error responses are fixed codes: the messages of parsers and validators quote the request. */
function registerErrorHandlers(app: FastifyInstance, { alerter, log }: AppDependencies): void {
  app.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'not_found' }));

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    if (error instanceof UnavailableError) {
      if (error.alertCause) alerter.raiseAlert(error.alertCause, error.errorCode);
      else log('warn', error.message);
      return reply.code(503).send({ error: 'unavailable' });
    }
    const statusCode = v.isValiError(error) ? 400 : (error.statusCode ?? 500);
    if (statusCode < 500) {
      return reply.code(statusCode).send({ error: CLIENT_ERRORS[statusCode] ?? 'invalid_request' });
    }
    log('error', `${request.routeOptions.url} failed (${getErrorCode(error)}).`);
    return reply.code(500).send({ error: 'internal_error' });
  });
}

/** Without this, a request in flight leaves a keep-alive connection that delays the shutdown. */
function closeConnectionsOnShutdown(app: FastifyInstance): void {
  let isShuttingDown = false;
  app.addHook('preClose', async () => {
    isShuttingDown = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isShuttingDown) reply.header('connection', 'close');
    done();
  });
}

export async function createApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, pool, verifiers } = dependencies;
  const app = Fastify({
    // Fastify's logger records client addresses and error messages.
    logger: false,
    // The default response to a malformed URL quotes it.
    frameworkErrors: (_error, _request, reply: FastifyReply) => {
      void reply.code(400).send({ error: 'invalid_request' });
    },
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });
  registerErrorHandlers(app, dependencies);
  closeConnectionsOnShutdown(app);

  // Each route has its own counters, so naming an imported history cannot block a purchase.
  await app.register(rateLimit, { global: false });
  const rateLimitedRoute = {
    config: {
      rateLimit: {
        max: config.rateLimitPerMinute,
        timeWindow: 60_000,
        cache: RATE_LIMIT_CLIENT_COUNT,
      },
    },
  };

  app.get('/health', async () => {
    await queryRow(pool, { name: 'health', text: 'SELECT 1' });
    return { status: 'ok' };
  });

  app.post('/geocode/reverse', rateLimitedRoute, async (request) =>
    reverseGeocode(pool, v.parse(ReverseGeocodeRequestSchema, request.body)),
  );

  app.post(
    '/entitlement/verify',
    rateLimitedRoute,
    async (request): Promise<EntitlementResponse> => {
      const purchase = v.parse(EntitlementRequestSchema, request.body);
      return { status: await verifyPurchase(verifiers, purchase) };
    },
  );

  return app;
}
