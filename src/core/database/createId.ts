import { customAlphabet } from 'nanoid/non-secure';

const createRandomSuffix = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 8);

/**
 * Row identifier. Lower case, because identifiers also name files. It is not a secret. It begins
 * with the time, so an import appends to each index instead of changing pages all over it.
 */
export function createId(): string {
  return Date.now().toString(36).padStart(8, '0') + createRandomSuffix();
}
