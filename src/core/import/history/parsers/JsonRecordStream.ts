import { Tokenizer, TokenParser, TokenType, type ParsedTokenInfo } from '@streamparser/json';
import { FileRefusedError, MAX_NESTING_DEPTH, MAX_RECORD_CHARACTERS } from '../historyFile';

/** The end of one object and the start of the next, through its first key. */
const SEPARATOR_PATTERN = /\}\s{0,200},\s{0,200}\{\s{0,200}"\w+"/g;
const MAX_RUN_ATTEMPTS = 4;

type RecordHandler = (record: unknown) => void;

interface JsonRecordStreamHandlers {
  onRootKey(key: string): void;
  /** `key` is null for a root array. Returns null to skip the array. */
  selectHandler(key: string | null): RecordHandler | null;
}

function parseRun(text: string): unknown[] | null {
  try {
    return JSON.parse(`[${text}]`) as unknown[];
  } catch {
    return null;
  }
}

/**
 * Streams the elements, called records, of a root array or of arrays in a root object.
 *
 * The tokenizer reads the structure, the records that span two chunks, and anything irregular. It
 * is about 20 times slower than `JSON.parse` without a JIT, so the whole records within a chunk go
 * to `JSON.parse` in one run. A run that does not consist of whole records cannot parse, and is
 * then left to the tokenizer.
 */
export class JsonRecordStream {
  private readonly tokenizer = new Tokenizer();
  private readonly recordParser = new TokenParser({ paths: ['$'], separator: '' });
  private depth = 0;
  private isRootClosed = false;
  private lastRootString: string | null = null;
  /** The array being streamed, and the depth between its records. */
  private array: { handleRecord: RecordHandler; depth: number } | null = null;
  private recordCount = 0;
  private charactersSinceRecord = 0;

  constructor(private readonly handlers: JsonRecordStreamHandlers) {
    this.tokenizer.onToken = (tokenInfo) => this.handleToken(tokenInfo);
    this.recordParser.onValue = ({ value }) => {
      this.recordCount += 1;
      this.charactersSinceRecord = 0;
      this.array?.handleRecord(value);
    };
  }

  get isComplete(): boolean {
    return this.isRootClosed && this.depth === 0;
  }

  /** Throws `FileRefusedError` past a limit, and the library's errors for invalid JSON. */
  write(text: string): void {
    let offset = 0;
    for (const match of text.matchAll(SEPARATOR_PATTERN)) {
      this.tokenize(text.slice(offset, match.index));
      const previousRecordCount = this.recordCount;
      this.tokenize('}');
      offset = match.index + 1;
      if (this.recordCount > previousRecordCount) {
        offset = this.readRun(text, match.index, match[0]);
        break;
      }
    }
    this.tokenize(text.slice(offset));
  }

  /** Reads the records after the `separator` at `index`. Returns the first unread offset. */
  private readRun(text: string, index: number, separator: string): number {
    const runStart = index + separator.indexOf('{');
    let lastIndex = text.length;
    // The separator can also occur within a record, so an earlier occurrence may be the boundary.
    for (let attempt = 0; attempt < MAX_RUN_ATTEMPTS; attempt += 1) {
      lastIndex = text.lastIndexOf(separator, lastIndex - 1);
      if (lastIndex < runStart) break;
      const records = parseRun(text.slice(runStart, lastIndex + 1));
      if (records === null) continue;
      for (const record of records) this.array?.handleRecord(record);
      return lastIndex + 1;
    }
    return index + 1;
  }

  private tokenize(text: string): void {
    this.charactersSinceRecord += text.length;
    this.tokenizer.write(text);
    if (this.charactersSinceRecord > MAX_RECORD_CHARACTERS) {
      throw new FileRefusedError('record_too_large');
    }
  }

  private handleToken(tokenInfo: ParsedTokenInfo): void {
    const { token } = tokenInfo;
    const outerDepth = this.depth;
    if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) this.depth += 1;
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) this.depth -= 1;
    if (this.depth > MAX_NESTING_DEPTH) throw new FileRefusedError('nesting_too_deep');
    if (this.depth === 0 && outerDepth === 1) this.isRootClosed = true;

    if (this.array === null) {
      this.handleOuterToken(tokenInfo, outerDepth);
    } else if (this.depth < this.array.depth) {
      this.array = null;
    } else if (token !== TokenType.COMMA || this.depth > this.array.depth) {
      this.recordParser.write(tokenInfo);
    }
  }

  private handleOuterToken({ token, value }: ParsedTokenInfo, outerDepth: number): void {
    if (outerDepth > 1) return;
    if (token === TokenType.STRING) this.lastRootString = String(value);
    if (token === TokenType.COLON) this.handlers.onRootKey(this.lastRootString ?? '');
    if (token === TokenType.LEFT_BRACKET) {
      const key = outerDepth === 0 ? null : (this.lastRootString ?? '');
      const handleRecord = this.handlers.selectHandler(key);
      this.array = handleRecord === null ? null : { handleRecord, depth: this.depth };
    }
  }
}
