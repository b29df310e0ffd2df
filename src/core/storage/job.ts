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

/** Ends a slice of work: lets other events run, then rejects if the job was cancelled. */
export async function yieldUnlessCancelled(signal: AbortSignal | undefined): Promise<void> {
  await yieldToEventLoop();
  if (signal?.aborted) throw new Error('The job was cancelled through its signal.');
}

const SLICE_ITEM_COUNT = 5000;

/** Calls `visit` for each item, in slices short enough for a list of every media file. */
export async function visitInSlices<Item>(
  items: readonly Item[],
  signal: AbortSignal | undefined,
  visit: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE_ITEM_COUNT) {
    items.slice(start, start + SLICE_ITEM_COUNT).forEach(visit);
    await yieldUnlessCancelled(signal);
  }
}
