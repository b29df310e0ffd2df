import * as v from 'valibot';
import { MEDIA_DIRECTORY_NAME } from '../files/paths';

/*
 * These schemas accept every value that the app can store: a stricter one would make a genuine
 * backup unreadable. Ranges and references are left to the constraints of the database.
 */

const MIN_TIME_MS = Date.parse('0000-01-02T00:00:00Z');
const MAX_TIME_MS = Date.parse('9999-12-30T00:00:00Z');
const MAX_OFFSET_MINUTES = 24 * 60;

/** One path segment after the media directory, which is never `.` or `..`. */
const MEDIA_PATH_PATTERN = new RegExp(`^${MEDIA_DIRECTORY_NAME}/[\\w%~+=-][\\w.%~+=-]{0,254}$`);

export const IntegerSchema = v.pipe(v.number(), v.safeInteger());
export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
export const FlagSchema = v.picklist([0, 1]);
export const IdSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
export const TimeSchema = v.pipe(
  v.number(),
  v.check((time) => Number.isInteger(time) && time >= MIN_TIME_MS && time <= MAX_TIME_MS),
);
export const DaySchema = v.pipe(v.string(), v.isoDate());
export const TimeZoneSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));
export const OffsetSchema = v.pipe(
  IntegerSchema,
  v.minValue(-MAX_OFFSET_MINUTES),
  v.maxValue(MAX_OFFSET_MINUTES),
);
export const MediaPathSchema = v.pipe(v.string(), v.regex(MEDIA_PATH_PATTERN));

/** JSON turns the NaN of a failed meter reading into null. */
const WaveformLevelsSchema = v.pipe(v.string(), v.parseJson(), v.array(v.nullable(v.number())));
/** Validates the JSON but keeps it as text. */
export const WaveformSchema = v.pipe(
  v.string(),
  v.check((text) => v.is(WaveformLevelsSchema, text)),
);
