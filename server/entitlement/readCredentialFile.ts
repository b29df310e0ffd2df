import { readFileSync } from 'node:fs';
import { getErrorCode } from '../log';

/** Fails at start-up with the setting's name. Parser messages are omitted: they can quote a key. */
export function readCredentialFile<T>(
  settingName: string,
  path: string,
  parseContent: (content: Buffer) => T,
): T {
  try {
    return parseContent(readFileSync(path));
  } catch (error) {
    throw new Error(`${settingName}: ${path} is unreadable or invalid (${getErrorCode(error)}).`, {
      cause: error,
    });
  }
}
