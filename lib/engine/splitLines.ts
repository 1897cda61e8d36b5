export function splitLines(body: string): string[] {
  // A string separator is several times faster than a regular expression without a JIT.
  return body.split(body.includes('\r') ? /\r\n?|\n/ : '\n');
}
