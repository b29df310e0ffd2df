/**
 * Callers pass constants, settings and the result of `getErrorCode` only. Error objects and their
 * messages are never logged, because those of the database and store clients quote their input.
 */
export type Log = (level: 'info' | 'warn' | 'error', message: string) => void;

export const logToStdout: Log = (level, message) => {
  console.log(JSON.stringify({ time: new Date().toISOString(), level, message }));
};

/** A SQLSTATE, a system error code or a class name; none of them contains request data. */
export function getErrorCode(error: unknown): string {
  const { code, name } = Object(error) as { code?: unknown; name?: unknown };
  return String(code ?? name ?? 'unknown');
}

/** For start-up and import errors. A refused connection to several addresses has no message. */
export function getErrorMessage(error: unknown): string {
  return (Object(error) as { message?: string }).message || getErrorCode(error);
}
