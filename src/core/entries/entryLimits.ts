import * as v from 'valibot';
import type { Attachment, Draft } from './draft';
import { mergeTags } from './tags';

export const MAX_TEXT_LENGTH = 10_000;
export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 30;
export const MAX_PHOTO_COUNT = 30;
export const MAX_VIDEO_SECONDS = 5 * 60;
export const MAX_VOICE_SECONDS = 30 * 60;
export const MAX_FILE_BYTES = 100_000_000;

/** A recorder that stops at its limit can write a fraction of a second more. */
const DURATION_TOLERANCE_SECONDS = 0.5;

export type LimitViolation =
  | 'empty'
  | 'text_too_long'
  | 'too_many_tags'
  | 'tag_too_long'
  | 'too_many_photos'
  | 'video_too_long'
  | 'voice_too_long'
  | 'file_too_large';

type AttachmentMeasures = Pick<Attachment, 'type' | 'durationSeconds' | 'sizeBytes'>;

/** Counts code points, so an emoji outside the basic plane is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createMaxLengthSchema(
  maxLength: number,
  violation: LimitViolation,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check((text) => countCharacters(text) <= maxLength, violation),
  );
}

function createMaxDurationSchema(
  maxSeconds: number,
  violation: LimitViolation,
): v.GenericSchema<number | null> {
  return v.nullable(
    v.pipe(v.number(), v.maxValue(maxSeconds + DURATION_TOLERANCE_SECONDS, violation)),
  );
}

const ATTACHMENT_SCHEMA = v.variant('type', [
  v.object({ type: v.literal('photo') }),
  v.object({
    type: v.literal('video'),
    durationSeconds: createMaxDurationSchema(MAX_VIDEO_SECONDS, 'video_too_long'),
  }),
  v.object({
    type: v.literal('voice'),
    durationSeconds: createMaxDurationSchema(MAX_VOICE_SECONDS, 'voice_too_long'),
  }),
  v.object({
    type: v.literal('file'),
    sizeBytes: v.pipe(v.number(), v.maxValue(MAX_FILE_BYTES, 'file_too_large')),
  }),
]);

const CONTENT_SCHEMA = v.pipe(
  v.object({
    text: createMaxLengthSchema(MAX_TEXT_LENGTH, 'text_too_long'),
    tags: v.pipe(
      v.array(createMaxLengthSchema(MAX_TAG_LENGTH, 'tag_too_long')),
      v.maxLength(MAX_TAG_COUNT, 'too_many_tags'),
    ),
    attachments: v.pipe(
      v.array(ATTACHMENT_SCHEMA),
      v.maxLength(MAX_PHOTO_COUNT, 'too_many_photos'),
    ),
  }),
  v.check(({ text, attachments }) => text !== '' || attachments.length > 0, 'empty'),
);

function listViolations(schema: v.GenericSchema, input: unknown): LimitViolation[] {
  const issues = v.safeParse(schema, input).issues ?? [];
  return [...new Set(issues.map((issue) => issue.message as LimitViolation))];
}

/** The text and the tags as they are stored. */
export function normalizeContent(draft: Draft): { text: string; tags: string[] } {
  // SQLite on iOS cuts a string at U+0000.
  const text = draft.text.replaceAll('\0', '').trim();
  return { text, tags: mergeTags(draft.tags, draft.tagInput) };
}

export function listDraftViolations(draft: Draft): LimitViolation[] {
  return listViolations(CONTENT_SCHEMA, {
    ...normalizeContent(draft),
    attachments: draft.attachments,
  });
}

export function findAttachmentViolation(measures: AttachmentMeasures): LimitViolation | null {
  return listViolations(ATTACHMENT_SCHEMA, measures)[0] ?? null;
}
