import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { JobOptions, JobProgress } from '../../core/storage/job';
import { useScreenWakeLock } from '../../services/useScreenWakeLock';

export type JobState<Phase extends string, Result> =
  | { status: 'idle' | 'failed' }
  | { status: 'running'; progress: JobProgress<Phase> | null }
  | { status: 'finished'; result: Result };

interface Job<Phase extends string, Input, Result> {
  state: JobState<Phase, Result>;
  start(input: Input): void;
  cancel(): void;
  reset(): void;
}

/** Runs one cancellable job at a time. Leaving the screen cancels it. */
export function useJob<Phase extends string, Input, Result>(
  runJob: (input: Input, options: JobOptions<Phase>) => Promise<Result>,
): Job<Phase, Input, Result> {
  const [progress, setProgress] = useState<JobProgress<Phase> | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn({ input, signal }: { input: Input; signal: AbortSignal }) {
      let reportedKey = '';
      return runJob(input, {
        signal,
        onProgress(nextProgress) {
          // A job reports thousands of steps, and the bar shows whole percentages.
          const key = `${nextProgress.phase} ${Math.floor(nextProgress.fraction * 100)}`;
          if (key === reportedKey || signal.aborted) return;
          reportedKey = key;
          setProgress(nextProgress);
        },
      });
    },
    // The screen shows the failure instead of the default toast.
    onError: () => undefined,
    // The input can hold a password.
    gcTime: 0,
  });

  useScreenWakeLock(mutation.isPending);

  function getState(): JobState<Phase, Result> {
    if (mutation.isPending) return { status: 'running', progress };
    if (mutation.isSuccess) return { status: 'finished', result: mutation.data };
    return { status: mutation.isError ? 'failed' : 'idle' };
  }

  return {
    state: getState(),
    start(input) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      setProgress(null);
      mutation.mutate({ input, signal: controllerRef.current.signal });
    },
    cancel: () => controllerRef.current?.abort(),
    reset: mutation.reset,
  };
}
