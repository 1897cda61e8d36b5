import { buildNewNote } from './noteChanges';
import { getMatchingLine, searchNotes } from './searchNotes';

function searchBodies(bodies, query) {
  return searchNotes(bodies.map(buildNewNote), query).map((note) => note.body);
}

describe('searchNotes', () => {
  it.each([
    ['milk', 'Shopping\nMILK 228'],
    ['ｍｉｌｋ', 'milk'],
    ['228', '牛乳 ２２８'],
    ['3980', '3,980円'],
    ['4,500', '4500'],
    ['ぱん', 'パン'],
    ['パン', 'ぱん'],
    ['ぱん', 'ﾊﾟﾝ'],
    ['(1+2)*[', 'a (1+2)*['],
  ])('finds %s in %j', (query, body) => {
    expect(searchBodies([body, 'other'], query)).toEqual([body]);
  });

  it('requires every word of the query, in any order', () => {
    expect(searchBodies(['牛乳\n卵', '牛乳', '卵'], '卵　牛乳')).toEqual(['牛乳\n卵']);
  });

  it('matches every note for a blank query', () => {
    expect(searchBodies(['a', 'b'], ' ')).toEqual(['a', 'b']);
  });

  it('accepts a pasted query of a million characters', () => {
    expect(searchBodies(['あ'], 'あ'.repeat(1_000_000))).toEqual([]);
  });
});

describe('getMatchingLine', () => {
  it('returns the line as it was typed, with the offsets of the match', () => {
    expect(getMatchingLine(buildNewNote('買い物\r\n牛乳\r\nﾌﾞﾄﾞｳﾊﾟﾝ １５０'), 'ぱん')).toEqual({
      text: 'ﾌﾞﾄﾞｳﾊﾟﾝ １５０',
      matchStart: 5,
      matchEnd: 8,
    });
  });

  it('returns null when only the title matches', () => {
    expect(getMatchingLine(buildNewNote('\nShopping\nmilk'), 'shop')).toBeNull();
  });

  it('starts shortly before a match that is far into its line', () => {
    const note = buildNewNote(`Title\n${'a'.repeat(200)} two bottles milk`);

    expect(getMatchingLine(note, 'milk').text).toBe('…two bottles milk');
  });
});
