import { buildAttachment, buildDraft } from '../../../test/support/drafts';
import { findAttachmentViolation, listDraftViolations } from './entryLimits';

const createTags = (count: number) => Array.from({ length: count }, (_, index) => `tag${index}`);
const createPhotos = (count: number) => Array.from({ length: count }, () => buildAttachment());

test.each([
  ['one character', { text: 'a' }, []],
  ['10,000 characters', { text: 'a'.repeat(10_000) }, []],
  ['10,000 emoji', { text: '🐕'.repeat(10_000) }, []],
  ['10,001 characters', { text: 'a'.repeat(10_001) }, ['text_too_long']],
  ['only white space', { text: ' \n\t' }, ['empty']],
  ['a photo and no caption', { text: '', attachments: createPhotos(1) }, []],
  ['20 tags', { tags: createTags(20) }, []],
  ['21 tags', { tags: createTags(21) }, ['too_many_tags']],
  ['a 21st tag in the tag field', { tags: createTags(20), tagInput: 'extra' }, ['too_many_tags']],
  ['a tag of 30 characters', { tags: ['a'.repeat(30)] }, []],
  ['a tag of 31 characters', { tags: ['a'.repeat(31)] }, ['tag_too_long']],
  ['30 photos', { attachments: createPhotos(30) }, []],
  ['31 photos', { attachments: createPhotos(31) }, ['too_many_photos']],
])('validates a draft with %s', (_, overrides, expectedViolations) => {
  expect(listDraftViolations(buildDraft(overrides))).toEqual(expectedViolations);
});

test.each([
  ['video', 300, 1, null],
  ['video', 301, 1, 'video_too_long'],
  ['video', null, 500_000_000, null],
  ['voice', 1800, 1, null],
  ['voice', 1801, 1, 'voice_too_long'],
  ['file', null, 100_000_000, null],
  ['file', null, 100_000_001, 'file_too_large'],
] as const)(
  'a %s of %s seconds and %s bytes has the violation %s',
  (type, durationSeconds, sizeBytes, expected) => {
    expect(findAttachmentViolation({ type, durationSeconds, sizeBytes })).toBe(expected);
  },
);
