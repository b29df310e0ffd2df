import { customAlphabet } from 'nanoid/non-secure';

/** Row identifier. Lower case, because identifiers also name files. It is not a secret. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);
