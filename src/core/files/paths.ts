/** Persistent and excluded from OS backups. Holds the database and the media. */
export const JOURNAL_DIRECTORY = 'journal';
/** The OS can empty it while the app is not running. */
export const CACHE_DIRECTORY = 'cache';

export const DATABASE_FILE_NAME = 'journal.db';
export const DATABASE_PATH = `${JOURNAL_DIRECTORY}/${DATABASE_FILE_NAME}`;

/**
 * Holds only the media directory. The zip library stores the children of a directory, so a backup
 * takes `media/` from here without copying it first.
 */
export const CONTENT_DIRECTORY_NAME = 'content';
export const CONTENT_DIRECTORY = `${JOURNAL_DIRECTORY}/${CONTENT_DIRECTORY_NAME}`;

/** First segment of `media_path` and `thumbnail_path`, which have the form `media/<file name>`. */
export const MEDIA_DIRECTORY_NAME = 'media';

/** Returns the `FileStore` path of a `media_path` or `thumbnail_path` value. */
export function toStorePath(mediaPath: string): string {
  return `${CONTENT_DIRECTORY}/${mediaPath}`;
}
