import * as v from 'valibot';
import {
  EntitlementResponseSchema,
  type EntitlementRequest,
  type EntitlementResponse,
} from '../backend/apiSchemas';
import { postToBackend } from '../backend/postToBackend';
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

const ResponseBodySchema = v.pipe(v.string(), v.parseJson(), EntitlementResponseSchema);
const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

export function createEntitlementClient({
  backendUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: EntitlementClientOptions): EntitlementClient {
  return {
    async verify({ platform, purchaseToken }) {
      if (!backendUrl) return 'unavailable';
      const response = await postToBackend({
        backendUrl,
        path: '/entitlement/verify',
        body: { platform, purchaseToken },
        timeoutMs,
      });
      if (response.outcome !== 'answered' || response.status !== 200) return 'unavailable';
      const result = v.safeParse(ResponseBodySchema, response.body);
      return result.success ? result.output.status : 'unavailable';
    },
  };
}
