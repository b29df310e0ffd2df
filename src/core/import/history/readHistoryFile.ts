import type { FileReader } from '../../files/fileStore';
import {
  FileRefusedError,
  MAX_FILE_BYTES,
  type HistoryParser,
  type ParseResult,
  type RecordSink,
} from './historyFile';
import { createGoogleParser } from './parsers/googleParser';
import { createGpxParser } from './parsers/gpxParser';

/** Each read crosses to native code, so it is larger than what is parsed without a pause. */
const READ_BYTES = 1024 * 1024;
const PARSE_BYTES = 32 * 1024;
/** Enough for a byte order mark and an XML declaration. */
const HEADER_BYTES = 256;

const ARCHIVE_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0x1f, 0x8b],
];
const XML_ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf)([^"']+)/i;

function startsWithBytes(bytes: Uint8Array, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** Uses the encoding that the file declares by a byte order mark or in XML, or else UTF-8. */
function createDecoder(header: Uint8Array): TextDecoder {
  if (startsWithBytes(header, [0xff, 0xfe])) return new TextDecoder('utf-16le');
  if (startsWithBytes(header, [0xfe, 0xff])) return new TextDecoder('utf-16be');
  const declaration = String.fromCharCode(...header.subarray(0, HEADER_BYTES));
  try {
    return new TextDecoder(XML_ENCODING_PATTERN.exec(declaration)?.[1] ?? 'utf-8');
  } catch {
    throw new FileRefusedError('unknown_encoding');
  }
}

/** Returns null while `text` is only white space. */
function createParser(text: string, sink: RecordSink): HistoryParser | null {
  const firstCharacter = text.trimStart()[0];
  if (firstCharacter === undefined) return null;
  if (firstCharacter === '<') return createGpxParser(sink);
  if (firstCharacter === '{' || firstCharacter === '[') return createGoogleParser(sink);
  throw new FileRefusedError('unknown_format');
}

function readBytes(reader: FileReader): Promise<Uint8Array> {
  return reader.read(READ_BYTES).catch(() => Promise.reject(new FileRefusedError('unreadable')));
}

/** Returns at least `HEADER_BYTES`, or the whole file, however little each read delivers. */
async function readHeader(reader: FileReader): Promise<Uint8Array> {
  let header = new Uint8Array(0);
  while (header.length < HEADER_BYTES) {
    const bytes = await readBytes(reader);
    if (bytes.length === 0) break;
    const joinedBytes = new Uint8Array(header.length + bytes.length);
    joinedBytes.set(header);
    joinedBytes.set(bytes, header.length);
    header = joinedBytes;
  }
  return header;
}

/**
 * Detects the format by content and passes every record to `sink`, in bounded memory. It awaits
 * `onChunk` after each piece of text. Rejects with `FileRefusedError`.
 */
export async function readHistoryFile(
  reader: FileReader,
  sink: RecordSink,
  onChunk: (byteCount: number) => Promise<void>,
): Promise<ParseResult> {
  if (reader.sizeBytes > MAX_FILE_BYTES) throw new FileRefusedError('file_too_large');
  let bytes = await readHeader(reader);
  if (ARCHIVE_SIGNATURES.some((signature) => startsWithBytes(bytes, signature))) {
    throw new FileRefusedError('archive');
  }

  const decoder = createDecoder(bytes);
  let parser: HistoryParser | null = null;
  for (; bytes.length > 0; bytes = await readBytes(reader)) {
    for (let offset = 0; offset < bytes.length; offset += PARSE_BYTES) {
      const chunk = bytes.subarray(offset, offset + PARSE_BYTES);
      const text = decoder.decode(chunk, { stream: true });
      parser ??= createParser(text, sink);
      if (parser !== null && !parser.write(text)) return parser.end();
      await onChunk(chunk.length);
    }
  }
  if (parser === null) throw new FileRefusedError('empty_file');
  return parser.end();
}
