import { yieldToEventLoop } from '../async/yieldToEventLoop';

const MAX_SLICE_MS = 20;

export class ImportCancelledError extends Error {
  constructor() {
    super('The signal of the import was aborted.');
  }
}

/** Awaited between units of work. Rejects with `ImportCancelledError` after an abort. */
export type Checkpoint = () => Promise<void>;

/** The checkpoint yields only once per time slice, because a timer costs a frame on a phone. */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= MAX_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new ImportCancelledError();
  };
}
