import { fork } from 'node:child_process';
import { join } from 'node:path';
import type {
  Archiver,
  CreateArchiveOptions,
  ExtractArchiveOptions,
} from '../../src/core/backup/archiver';

type Callbacks = Pick<CreateArchiveOptions, 'signal' | 'onProgress'>;

export type ArchiverRequest =
  | { method: 'createArchive'; options: Omit<CreateArchiveOptions, keyof Callbacks> }
  | { method: 'extractArchive'; options: Omit<ExtractArchiveOptions, keyof Callbacks> }
  | { method: 'listEntries'; archiveUri: string };

export type ArchiverMessage =
  | { kind: 'progress'; value: number }
  | { kind: 'result'; result: unknown }
  | { kind: 'error'; message: string };

export interface NodeArchiver extends Archiver {
  /** Ends the child process. */
  close(): void;
}

/**
 * Streams archives of any size in a child process. Like the phone's native library, it then uses
 * neither the thread nor the heap that a benchmark measures. It runs one call at a time.
 */
export function createNodeArchiver(rootDirectory: string): NodeArchiver {
  const child = fork(join(__dirname, 'archiverProcess.ts'), [rootDirectory], {
    // The child must not inherit `--jitless` or a heap limit.
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, NODE_OPTIONS: '' },
  });

  function sendRequest<Result>(
    request: ArchiverRequest,
    { signal, onProgress }: Callbacks = {},
  ): Promise<Result> {
    const cancel = (): void => void child.send('cancel');
    return new Promise<Result>((resolve, reject) => {
      signal?.throwIfAborted();
      signal?.addEventListener('abort', cancel);
      child.on('exit', (code) => reject(new Error(`The archiver exited with code ${code}.`)));
      child.on('message', (message: ArchiverMessage) => {
        if (message.kind === 'progress') onProgress?.(message.value);
        else if (message.kind === 'result') resolve(message.result as Result);
        else reject(new Error(message.message));
      });
      child.send(request);
    }).finally(() => {
      signal?.removeEventListener('abort', cancel);
      child.removeAllListeners('message').removeAllListeners('exit');
    });
  }

  return {
    createArchive: ({ signal, onProgress, ...options }) =>
      sendRequest({ method: 'createArchive', options }, { signal, onProgress }),
    extractArchive: ({ signal, onProgress, ...options }) =>
      sendRequest({ method: 'extractArchive', options }, { signal, onProgress }),
    listEntries: (archiveUri) => sendRequest({ method: 'listEntries', archiveUri }),
    close: () => child.disconnect(),
  };
}
