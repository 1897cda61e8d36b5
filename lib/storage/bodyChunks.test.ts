import { MAX_CHUNK_LENGTH, splitIntoChunks } from './bodyChunks';

it('fills each chunk up to the maximum length', () => {
  const chunks = splitIntoChunks('a'.repeat(2 * MAX_CHUNK_LENGTH + 1));

  expect(chunks.map((chunk) => chunk.length)).toEqual([MAX_CHUNK_LENGTH, MAX_CHUNK_LENGTH, 1]);
});

it('moves a surrogate pair on the boundary to the next chunk', () => {
  const chunks = splitIntoChunks(`${'a'.repeat(MAX_CHUNK_LENGTH - 1)}🍎b`);

  expect(chunks[1]).toBe('🍎b');
});
