import { deleteBackward, insertLines, insertText, insertTotal, insertWord } from './textEdits';

/** Applies `edit` to a text in which "|" marks the caret, or both ends of the selection. */
function applyEdit(markedText, edit, ...editArguments) {
  const text = markedText.replaceAll('|', '');
  const start = markedText.indexOf('|');
  const end = Math.max(start, markedText.lastIndexOf('|') - 1);
  const edited = edit({ text, selection: { start, end } }, ...editArguments);
  return `${edited.text.slice(0, edited.selection.end)}|${edited.text.slice(edited.selection.end)}`;
}

describe('deleteBackward', () => {
  it.each([
    ['a digit', '7'],
    ['a line break', '\n'],
    ['a surrogate pair', '𠮷'],
    ['an emoji with a variation selector', '❤️'],
    ['an emoji with a skin tone', '👍🏽'],
    ['a joined emoji', '👨‍👩‍👧‍👦'],
    ['a keycap', '1️⃣'],
    ['a tag sequence', '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}'],
    ['decomposed kana', 'か\u3099'],
  ])('deletes %s as one character', (_name, grapheme) => {
    expect(applyEdit(`a${grapheme}|b`, deleteBackward)).toBe('a|b');
  });

  it('deletes only the last flag of a long run', () => {
    expect(applyEdit(`${'🇯🇵'.repeat(30)}|`, deleteBackward)).toBe(`${'🇯🇵'.repeat(29)}|`);
  });

  it('deletes the selection', () => {
    expect(applyEdit('1|23|4', deleteBackward)).toBe('1|4');
  });

  it('deletes nothing at the start of the text', () => {
    expect(applyEdit('|12', deleteBackward)).toBe('|12');
  });
});

describe('insertWord', () => {
  it('separates the word from its neighbours', () => {
    expect(applyEdit('1980|note', insertWord, '税込')).toBe('1980 税込 |note');
  });

  it('adds no space beside an operator', () => {
    expect(applyEdit('(|÷3', insertWord, '合計')).toBe('(合計|÷3');
  });
});

describe('insertLines', () => {
  it('fills the empty line under the caret', () => {
    expect(applyEdit('a\n|\nb', insertLines, '1 + 2')).toBe('a\n1 + 2|\nb');
  });

  it('inserts below a line that has text', () => {
    expect(applyEdit('mi|lk\nb', insertLines, '1 + 2')).toBe('milk\n1 + 2|\nb');
  });
});

describe('insertText', () => {
  it('separates a digit from a Latin word', () => {
    expect(applyEdit('Milk|', insertText, '2')).toBe('Milk 2|');
  });

  it.each(['v', '牛乳', '12'])('joins a digit to "%s"', (text) => {
    expect(applyEdit(`${text}|`, insertText, '2')).toBe(`${text}2|`);
  });
});

describe('insertTotal', () => {
  it.each(['Drinks 43', '牛乳 228円', '1980 税込'])('starts a new line after "%s"', (line) => {
    expect(applyEdit(`${line}|`, insertTotal, '合計')).toBe(`${line}\n合計|`);
  });

  it.each(['1人あたり ', '5000−', ''])('stays on the line after "%s"', (line) => {
    expect(applyEdit(`${line}|`, insertTotal, '合計')).toBe(`${line}合計|`);
  });
});
