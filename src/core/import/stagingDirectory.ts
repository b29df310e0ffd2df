import { CACHE_DIRECTORY } from '../files/paths';

/** Holds the temporary data of imports. Recovery empties it at launch. */
export const STAGING_DIRECTORY = `${CACHE_DIRECTORY}/import`;
