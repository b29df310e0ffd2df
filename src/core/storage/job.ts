import { yieldToEventLoop } from '../async/yieldToEventLoop';

/** Options of a long job that the user watches and can cancel. */
export interface JobOptions<Phase extends string> {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1 within `phase`. */
  onProgress?: (progress: JobProgress<Phase>) => void;
}

export interface JobProgress<Phase extends string> {
  phase: Phase;
  fraction: number;
}

export class JobCancelledError extends Error {
  constructor() {
    super('The signal of the job was aborted.');
  }
}

/** Awaited between units of work. Rejects with `JobCancelledError` after an abort. */
export type TimeSlicer = () => Promise<void>;

const TIME_SLICE_MS = 20;
const BATCH_ITEM_COUNT = 5000;

/** The slicer yields to the event loop once per time slice, because a timer costs a frame. */
export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    if (signal?.aborted) throw new JobCancelledError();
  };
}

/** For lists of every media file, where an `await` per item would cost more than `handleItem`. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  yieldIfDue: TimeSlicer,
  handleItem: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_ITEM_COUNT) {
    items.slice(start, start + BATCH_ITEM_COUNT).forEach(handleItem);
    await yieldIfDue();
  }
}
