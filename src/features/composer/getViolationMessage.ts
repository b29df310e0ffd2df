import {
  MAX_FILE_BYTES,
  MAX_PHOTO_COUNT,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_VIDEO_SECONDS,
  MAX_VOICE_SECONDS,
  type LimitViolation,
} from '../../core/entries/entryLimits';
import type { Formatter } from '../../core/format/formatter';

export function getViolationMessage(violation: LimitViolation, formatter: Formatter): string {
  const messages: Record<LimitViolation, string> = {
    empty: 'Write something or add a photo first.',
    text_too_long: `An entry can hold ${formatter.formatNumber(MAX_TEXT_LENGTH)} characters. Shorten it to save.`,
    too_many_tags: `An entry can have ${MAX_TAG_COUNT} tags. Remove some to save.`,
    tag_too_long: `A tag can be up to ${MAX_TAG_LENGTH} characters long.`,
    too_many_photos: `An entry can hold ${MAX_PHOTO_COUNT} photos. Add the rest to another entry.`,
    video_too_long: `A video can be up to ${MAX_VIDEO_SECONDS / 60} minutes long. Trim it or choose another.`,
    voice_too_long: `A voice note can be up to ${MAX_VOICE_SECONDS / 60} minutes long.`,
    file_too_large: `A file can be up to ${formatter.formatBytes(MAX_FILE_BYTES)}. Choose another.`,
  };
  return messages[violation];
}
