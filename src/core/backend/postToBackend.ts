interface BackendRequest {
  backendUrl: string;
  path: string;
  body: object;
  timeoutMs: number;
}

type BackendResult =
  { outcome: 'answered'; status: number; body: string } | { outcome: 'timeout' | 'unreachable' };

/** The app's only network call. It does not reject. */
export async function postToBackend(request: BackendRequest): Promise<BackendResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), request.timeoutMs);
  try {
    const response = await fetch(request.backendUrl.replace(/\/+$/, '') + request.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request.body),
      // A cookie would link the requests of one phone.
      credentials: 'omit',
      signal: controller.signal,
    });
    return { outcome: 'answered', status: response.status, body: await response.text() };
  } catch {
    return { outcome: controller.signal.aborted ? 'timeout' : 'unreachable' };
  } finally {
    clearTimeout(timer);
  }
}
