import backupFixture from '@/test/fixtures/backup-v1.json';
import storageFixture from '@/test/fixtures/storage-v1.json';
import { getBackupContent } from '@/test/support/backupDriver';
import { createFakeStorage } from '@/test/support/fakeStorage';
import { launchStores, setCurrentDate, waitUntilIdle } from '@/test/support/storeDriver';

import { loadEntitlement } from './entitlementRepository';

afterEach(() => jest.useRealTimers());

it('stores the format version with the first write', async () => {
  const app = await launchStores();
  app.notes.createNote('100');
  await waitUntilIdle(app);

  expect(app.storage.rows.get('kazunote:formatVersion')).toBe('1');
});

describe('data stored in version 1', () => {
  let app;

  beforeEach(async () => {
    setCurrentDate('2027-01-09T00:00:00.000Z');
    app = await launchStores(createFakeStorage(Object.entries(storageFixture)));
  });

  it('backs up to the version 1 backup, which has no entitlement', async () => {
    expect(JSON.parse(await getBackupContent(app))).toEqual(backupFixture);
  });

  it('keeps its Recently deleted note', () => {
    expect(app.getDeletedBodies()).toEqual(['taxi 1,800']);
  });

  it('recomputes the totals that an earlier language version stored', async () => {
    const [key, row] = Object.entries(storageFixture).find(([, value]) => value.includes('"2406"'));
    const rows = { ...storageFixture, [key]: row.replace('"2406"', '"1"') };
    const upgradedApp = await launchStores(createFakeStorage(Object.entries(rows)));
    await waitUntilIdle(upgradedApp);

    expect(upgradedApp.getNote(JSON.parse(row).id).lastTotal).toBe('2406');
  });

  it('keeps its entitlement', async () => {
    expect(await loadEntitlement(app.storage)).toMatchObject({ adsRemoved: true });
  });
});
