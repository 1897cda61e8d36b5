import { screen } from '@testing-library/react-native';

import { openBlankNote, pressButtons, typeNoteText } from '@/test/support/editorDriver';
import { pressButton, renderApp } from '@/test/support/renderApp';
import { launchStores } from '@/test/support/storeDriver';
import { submitField } from '@/test/support/tabActions';

const TIMEOUT_MS = 300_000;

it(
  'check 9: creates 60 notes and 30 templates and exports each note, without a purchase',
  async () => {
    const { storage, sharing } = await renderApp();
    const bodies = Array.from({ length: 60 }, (_, index) => `Lunch ${100 + index}`);

    for (const [index, body] of bodies.entries()) {
      await openBlankNote();
      await typeNoteText(body);
      if (index < 30) {
        await pressButtons('Note menu', 'Save as template');
        await submitField('Template name', body);
      }
      await pressButtons('Note menu', 'Export as text');
      expect(screen.queryByText('Remove ads')).toBeNull();
      await pressButton('Back');
    }

    const stored = await launchStores(storage);
    expect(stored.getListedBodies().sort()).toEqual(bodies);
    expect(stored.templates.templates).toHaveLength(30);
    expect(sharing.sharedFiles.map((file) => file.content)).toEqual(
      bodies.map((body) => expect.stringContaining(body)),
    );
  },
  TIMEOUT_MS,
);
