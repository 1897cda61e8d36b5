import { fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '@/lib/storage/storageKeys';
import { advanceTime, pressButton, renderApp } from '@/test/support/renderApp';
import { createSeededStorage, renderSeededApp } from '@/test/support/seededApp';
import { getNoteCard, getVisibleTexts } from '@/test/support/tabActions';

function createDatedNote(body, localTime) {
  return { body, updatedAt: new Date(localTime).toISOString() };
}

async function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Search notes'), query);
  await advanceTime();
}

beforeEach(() => jest.setSystemTime(new Date('2027-03-15T10:00')));

describe('list', () => {
  it('shows the title, total, first lines and time of a note', async () => {
    await renderSeededApp({
      notes: [createDatedNote('Lunch\nSoup 700\nTea 550', '2027-03-15T09:38')],
    });

    expect(screen.getByRole('button', { name: 'Lunch, 1,250, 9:38 AM' })).toBeOnTheScreen();
    expect(screen.getByText('Soup 700 · Tea 550')).toBeOnTheScreen();
  });

  it('sorts notes by last edit under date headings', async () => {
    await renderSeededApp({
      notes: [
        createDatedNote('Note C', '2026-11-02T12:00'),
        createDatedNote('Note A', '2027-03-15T09:00'),
        createDatedNote('Note B', '2027-03-14T09:00'),
      ],
    });

    expect(getVisibleTexts(/^(Note .|Today|Yesterday|November 2026)$/)).toEqual([
      'Today',
      'Note A',
      'Yesterday',
      'Note B',
      'November 2026',
      'Note C',
    ]);
  });

  it.each([
    ['en', '2027-01-06T12:00', 'Memo, Jan 6'],
    ['en', '2026-11-02T12:00', 'Memo, Nov 2, 2026'],
    ['ja', '2027-03-15T09:38', 'Memo, 9:38'],
    ['ja', '2027-01-06T12:00', 'Memo, 1月6日'],
  ])('in %s, labels a note edited at %s as "%s"', async (language, localTime, expectedLabel) => {
    await renderSeededApp({ notes: [createDatedNote('Memo', localTime)], settings: { language } });

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it('shows no total while it cannot be checked against the stored tax rate', async () => {
    const settings = { taxRate: '0.2' };
    const storage = await createSeededStorage({ notes: ['Pan\n1,000 +tax'], settings });
    storage.beforeCall = ({ keys }) => {
      if (keys.includes(STORAGE_KEYS.settings)) throw new Error('Simulated settings read failure.');
    };

    await renderApp({ storage });

    expect(getVisibleTexts(/^(1,200|…)$/)).toEqual(['…']);
  });

  it('renders only about a screenful of 10,000 notes', async () => {
    await renderSeededApp({ notes: Array(10_000).fill('Memo') });

    expect(screen.getAllByText('Memo').length).toBeLessThan(30);
  });
});

describe('search', () => {
  const notes = ['Groceries\nMilk 228\nEggs 268', 'Trip\nHotel 9,800\nコーヒー 480'];

  it('matches the title, ignoring case', async () => {
    await renderSeededApp({ notes });

    await searchFor('TRIP');

    expect(getVisibleTexts(/^(Groceries|Trip)$/)).toEqual(['Trip']);
  });

  it('shows the matching line of the body in place of the first lines', async () => {
    await renderSeededApp({ notes });

    await searchFor('こーひー');

    expect(screen.getByText('コーヒー 480')).toBeOnTheScreen();
    expect(screen.queryByText(/Hotel/)).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderSeededApp({ notes });

    await searchFor('rent');

    expect(screen.getByRole('heading', { name: 'No matching notes' })).toBeOnTheScreen();
  });

  it('shows every note again once it is cleared', async () => {
    await renderSeededApp({ notes });
    await searchFor('rent');

    await pressButton('Clear search');

    expect(getVisibleTexts(/^(Groceries|Trip)$/)).toEqual(['Groceries', 'Trip']);
  });
});

describe('states', () => {
  it('starts empty, with a New note button', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New note' })).toBeOnTheScreen();
  });

  it('formats the sample of the empty state with the current settings', async () => {
    await renderSeededApp({ settings: { thousandsSeparator: false } });

    expect(getVisibleTexts(/^\d{4}$/)).toEqual(['3600', '4000', '7600']);
  });

  it('shows progress while the notes load', async () => {
    const storage = await createSeededStorage({ notes: ['Memo'] });
    storage.beforeCall = ({ method }) => method === 'multiGet' && new Promise(() => {});

    await renderApp({ storage });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows a failed load as a failure, not as an empty list', async () => {
    const storage = await createSeededStorage({ notes: ['Memo'] });
    storage.readFailureCount = Infinity;

    await renderApp({ storage });

    expect(screen.getByRole('heading', { name: 'Couldn’t load your notes' })).toBeOnTheScreen();
    expect(screen.queryByText('No notes yet')).toBeNull();
  });

  it('loads the notes on Try again', async () => {
    const storage = await createSeededStorage({ notes: ['Memo'] });
    storage.readFailureCount = Infinity;
    await renderApp({ storage });
    storage.readFailureCount = 0;

    await pressButton('Try again');

    expect(getNoteCard('Memo')).toBeOnTheScreen();
  });
});
