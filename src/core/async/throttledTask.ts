export interface ThrottledTask {
  /** Requests a run. Requests during a run or the interval after it result in one more run. */
  schedule(): void;
  dispose(): void;
}

/** Runs never overlap and are at least `minIntervalMs` apart. A failed run is not repeated. */
export function createThrottledTask(run: () => unknown, minIntervalMs: number): ThrottledTask {
  let isRequested = false;
  let isBusy = false;
  let isDisposed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runIfRequested(): Promise<void> {
    isBusy = isRequested;
    if (!isRequested) return;
    isRequested = false;
    try {
      await run();
    } catch {
      // The next request is the retry. The error can quote journal content, so it is not logged.
    }
    if (!isDisposed) timer = setTimeout(runIfRequested, minIntervalMs);
  }

  return {
    schedule() {
      isRequested = true;
      if (isBusy || isDisposed) return;
      isBusy = true;
      timer = setTimeout(runIfRequested, 0);
    },
    dispose() {
      isDisposed = true;
      clearTimeout(timer);
    },
  };
}
