import * as fc from 'fast-check';

import backupFixture from '@/test/fixtures/backup-v1.json';
import { getBackupContent, previewContent, restoreContent } from '@/test/support/backupDriver';
import { launchStores, waitUntilIdle } from '@/test/support/storeDriver';

import { FileError } from './FileError';

const CONTENT = JSON.stringify(backupFixture);
const [NOTE] = backupFixture.notes;

let app;

beforeEach(async () => {
  app = await launchStores();
});

function patchBackup(patch) {
  return JSON.stringify({ ...backupFixture, ...patch });
}

it('writes a restored version 1 backup back unchanged', async () => {
  await restoreContent(app, CONTENT);

  expect(JSON.parse(await getBackupContent(app))).toEqual(backupFixture);
});

it('ignores an entitlement that was added to a backup', async () => {
  await restoreContent(app, patchBackup({ entitlement: { adsRemoved: true } }));

  expect([...app.storage.rows.values()].join()).not.toContain('adsRemoved');
});

it.each([
  ['an empty file', 'empty', ''],
  ['a text file', 'notBackup', 'milk 228'],
  ["another app's JSON", 'notBackup', '{"version":1,"notes":[]}'],
  ['a UTF-16 file', 'notUtf8', Buffer.from(CONTENT, 'utf16le')],
  ['a file without its last byte', 'truncated', CONTENT.slice(0, -1)],
  [
    'a file cut inside a character',
    'truncated',
    Buffer.from('{"format":"kazunote-backup","あ').subarray(0, -1),
  ],
  ['a later version', 'newerVersion', patchBackup({ version: 2, notes: {} })],
  ['a note without a body', 'damaged', patchBackup({ notes: [{ ...NOTE, body: null }] })],
  ['an id with a key separator', 'damaged', patchBackup({ notes: [{ ...NOTE, id: 'a/b' }] })],
  ['a repeated id', 'damaged', patchBackup({ notes: [NOTE, { ...NOTE, body: 'other' }] })],
  ['missing settings', 'damaged', patchBackup({ settings: undefined })],
])('refuses %s as %s and changes nothing', async (_description, code, content) => {
  await expect(restoreContent(app, content)).rejects.toMatchObject({ code });
  await waitUntilIdle(app);

  expect(app.storage.rows.size).toBe(0);
});

it('accepts a backup with any bytes replaced, or refuses it with a FileError', async () => {
  const mutations = fc.array(fc.tuple(fc.nat(Buffer.byteLength(CONTENT) - 1), fc.nat(255)));

  const property = fc.asyncProperty(mutations, async (replacements) => {
    const bytes = Buffer.from(CONTENT);
    replacements.forEach(([offset, byte]) => bytes.writeUInt8(byte, offset));
    const outcome = await previewContent(app, bytes).catch((error) => error);

    expect(outcome instanceof FileError || outcome.noteCount === 2).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
});
