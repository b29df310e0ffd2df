import { MINUTE_MS, SECOND_MS } from '../time/durations';
import {
  lookUpNextPlace,
  type NameLookupOutcome,
  type NamingDependencies,
} from './lookUpNextPlace';

const REQUEST_INTERVAL_MS = SECOND_MS;
const BACKOFF_MS = MINUTE_MS;

export interface NamingQueue {
  /** Looks for pending places, unless the queue is busy or backing off. Call it after a write. */
  wake(): void;
  /** Like `wake`, but also ends the back-off of a connection failure. Call it on app open. */
  retry(): void;
  stop(): void;
}

/** Names pending places one at a time. It is idle until the first `wake`. */
export function createNamingQueue(dependencies: NamingDependencies): NamingQueue {
  let state: 'idle' | 'busy' | 'disconnected' | 'stopped' = 'idle';
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** A call received during the current attempt. `retry` takes precedence. */
  let queuedCall: 'wake' | 'retry' | null = null;

  function setTimer(callback: () => void, delayMs: number): void {
    timer = setTimeout(callback, delayMs);
  }

  function startAttempt(): void {
    clearTimeout(timer);
    state = 'busy';
    queuedCall = null;
    // The place stays pending after a database fault, so the queue backs off and tries again.
    void lookUpNextPlace(dependencies).then(handleOutcome, () => handleOutcome('refused'));
  }

  function handleOutcome(outcome: NameLookupOutcome): void {
    if (state === 'stopped') return;
    switch (outcome) {
      case 'idle':
        state = 'idle';
        if (queuedCall !== null) startAttempt();
        return;
      case 'answered':
        return setTimer(startAttempt, REQUEST_INTERVAL_MS);
      case 'refused':
        return setTimer(startAttempt, BACKOFF_MS);
      case 'timeout':
      case 'unreachable':
        return setTimer(waitForConnection, REQUEST_INTERVAL_MS);
      case 'not_configured':
        state = 'stopped';
    }
  }

  function waitForConnection(): void {
    if (queuedCall === 'retry') return startAttempt();
    state = 'disconnected';
    setTimer(startAttempt, BACKOFF_MS - REQUEST_INTERVAL_MS);
  }

  return {
    wake() {
      if (state === 'idle') startAttempt();
      else queuedCall ??= 'wake';
    },
    retry() {
      if (state === 'idle' || state === 'disconnected') startAttempt();
      else queuedCall = 'retry';
    },
    stop() {
      state = 'stopped';
      clearTimeout(timer);
    },
  };
}
