import { screen } from '@testing-library/react-native';

import { getBackupContent } from '@/test/support/backupDriver';
import { getNoteText } from '@/test/support/editorDriver';
import { createPickedFile } from '@/test/support/fakeSharingService';
import { pressButton } from '@/test/support/renderApp';
import { createSeededStorage, renderSeededApp } from '@/test/support/seededApp';
import { launchStores } from '@/test/support/storeDriver';
import { getVisibleTexts, openTab } from '@/test/support/tabActions';

let services;

beforeEach(async () => {
  services = await renderSeededApp({ notes: ['Lunch'] });
  await openTab('Settings');
});

async function createBackupContent(content = { notes: ['Trip'] }) {
  return getBackupContent(await launchStores(await createSeededStorage(content)));
}

async function pickFile(rowTitle, content) {
  services.sharing.fileToPick = createPickedFile('file', content);
  await pressButton(rowTitle);
}

describe('Back up', () => {
  it('shares the notes as one JSON file', async () => {
    await pressButton('Back up');

    expect(services.sharing.sharedFiles).toMatchObject([
      { type: 'json', content: expect.stringContaining('Lunch') },
    ]);
  });

  it('shows that it is waiting, and cannot be started twice', async () => {
    services.sharing.shareFile = jest.fn(() => new Promise(() => {}));

    await pressButton('Back up');
    await pressButton('Back up');

    expect(screen.getByRole('button', { name: 'Back up' })).toBeBusy();
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    services.sharing.isFailing = true;

    await pressButton('Back up');

    expect(screen.getByRole('heading', { name: 'Couldn’t back up' })).toBeOnTheScreen();
  });
});

describe('Restore from backup', () => {
  it('shows what the backup will add', async () => {
    const content = await createBackupContent({
      notes: ['Trip', 'Rent'],
      templates: [{ name: 'Bills', body: '' }],
      settings: { decimals: 2 },
    });

    await pickFile('Restore from backup', content);

    expect(getVisibleTexts(/^\d to /)).toEqual(['2 to add', '1 to add', '1 to change']);
  });

  it('adds the notes beside the existing ones', async () => {
    await pickFile('Restore from backup', await createBackupContent());

    await pressButton('Restore');

    await openTab('Notes');
    expect(getVisibleTexts(/^(Lunch|Trip)$/).sort()).toEqual(['Lunch', 'Trip']);
  });

  it('changes nothing on Cancel', async () => {
    await pickFile('Restore from backup', await createBackupContent());

    await pressButton('Cancel');

    await openTab('Notes');
    expect(getVisibleTexts(/^(Lunch|Trip)$/)).toEqual(['Lunch']);
  });

  it('has nothing to add the second time', async () => {
    const content = await createBackupContent();
    await pickFile('Restore from backup', content);
    await pressButton('Restore');

    await pickFile('Restore from backup', content);

    expect(screen.getByRole('heading', { name: 'Nothing to add' })).toBeOnTheScreen();
  });

  it('reports a failed write instead of success', async () => {
    await pickFile('Restore from backup', await createBackupContent());
    services.storage.writeFailureCount = Infinity;

    await pressButton('Restore');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });

  it.each([
    ['{"items":[]}', /isn’t a Kazunote backup/],
    ['{"format":"kazunote-backup","vers', /incomplete/],
    ['{"format":"kazunote-backup","version":99}', /newer version/],
    ['{"format":"kazunote-backup","version":1}', /damaged/],
  ])('names the cause when it refuses %s', async (content, expectedMessage) => {
    await pickFile('Restore from backup', content);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Import a text file', () => {
  it('opens the file as a note', async () => {
    await pickFile('Import a text file', 'Trip\r\nHotel 9,800');

    expect(getNoteText()).toBe('Trip\nHotel 9,800');
  });

  it('says that a Shift_JIS file is not UTF-8', async () => {
    await pickFile('Import a text file', Uint8Array.of(0x8d, 0x87, 0x8c, 0x76));

    expect(screen.getByText(/isn’t UTF-8 text/)).toBeOnTheScreen();
  });

  it('names the size limit', async () => {
    services.sharing.fileToPick = { ...createPickedFile('file', 'Trip'), size: 100_000_001 };

    await pressButton('Import a text file');

    expect(screen.getByText(/limit of 100 MB/)).toBeOnTheScreen();
  });

  it('reports nothing when the picker is cancelled', async () => {
    await pressButton('Import a text file');

    expect(screen.queryByText('Couldn’t import')).toBeNull();
    expect(screen.getByRole('button', { name: 'Import a text file' })).toBeEnabled();
  });
});
