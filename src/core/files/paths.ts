/** Persistent and excluded from OS backups. Holds the database and the media. */
export const JOURNAL_DIRECTORY = 'journal';
/** The OS can empty it while the app is not running. */
export const CACHE_DIRECTORY = 'cache';

export const DATABASE_PATH = `${JOURNAL_DIRECTORY}/journal.db`;

/** First segment of `media_path` and `thumbnail_path`, which have the form `media/<file name>`. */
export const MEDIA_DIRECTORY_NAME = 'media';

/** Returns the `FileStore` path of a `media_path` or `thumbnail_path` value. */
export function toStorePath(mediaPath: string): string {
  return `${JOURNAL_DIRECTORY}/${mediaPath}`;
}
