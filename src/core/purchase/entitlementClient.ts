import * as v from 'valibot';
import {
  EntitlementResponseSchema,
  type EntitlementRequest,
  type EntitlementResponse,
} from '../backend/apiSchemas';
import { SECOND_MS } from '../time/durations';

/** `unavailable`: a network failure, a timeout, or any response that is not a verdict. */
export type EntitlementStatus = EntitlementResponse['status'] | 'unavailable';

export interface EntitlementClient {
  verify(request: EntitlementRequest): Promise<EntitlementStatus>;
}

interface EntitlementClientOptions {
  /** Null in a build without a backend, which sends nothing. */
  backendUrl: string | null;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

export function createEntitlementClient({
  backendUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: EntitlementClientOptions): EntitlementClient {
  return {
    async verify({ platform, purchaseToken }) {
      if (!backendUrl) return 'unavailable';
      const url = `${backendUrl.replace(/\/+$/, '')}/entitlement/verify`;
      try {
        const response = await fetch(url, {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify({ platform, purchaseToken }),
          // A cookie would link the token to this phone's name lookups.
          credentials: 'omit',
          signal: AbortSignal.timeout(timeoutMs),
        });
        if (!response.ok) return 'unavailable';
        return v.parse(EntitlementResponseSchema, await response.json()).status;
      } catch {
        return 'unavailable';
      }
    },
  };
}
