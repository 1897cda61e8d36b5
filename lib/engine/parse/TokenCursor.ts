import { LineError } from '../errors';
import type { Token } from '../tokenize/token';

const MAX_NESTING_DEPTH = 100;

export class TokenCursor {
  /** The next unread token. */
  next: Token | undefined;
  private index = 0;
  private depth = 0;

  constructor(private readonly tokens: Token[]) {
    this.next = tokens[0];
  }

  /** Returns the token `offset` positions from the next one. */
  peekToken(offset: number): Token | undefined {
    return this.tokens[this.index + offset];
  }

  takeToken(): Token {
    const token = this.next;
    if (!token) throw new LineError('missingOperand', [this.tokens[this.index - 1]]);
    if (token.errorCause) throw new LineError(token.errorCause, [token]);
    this.next = this.tokens[++this.index];
    return token;
  }

  parseNested<Result>(parse: (cursor: TokenCursor) => Result): Result {
    if (++this.depth > MAX_NESTING_DEPTH) {
      throw new LineError('nestingTooDeep', [], { subjects: [String(MAX_NESTING_DEPTH)] });
    }
    const result = parse(this);
    this.depth--;
    return result;
  }
}
