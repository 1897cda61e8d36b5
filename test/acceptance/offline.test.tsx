import { screen } from '@testing-library/react-native';

import { createFakeAdService } from '@/dev/fakeAdService';
import { createFakeBillingService } from '@/dev/fakeBillingService';
import { openNoteAndEndEditing, queryBanner } from '@/test/support/adActions';
import { getResultTexts, typeNoteText } from '@/test/support/editorDriver';
import { pressButton, renderApp, restartApp } from '@/test/support/renderApp';
import { getNoteCard } from '@/test/support/tabActions';

describe('12. Offline', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      ads: createFakeAdService({ banner: 'failed' }),
      billing: createFakeBillingService({ connection: 'offline' }),
    });
    await openNoteAndEndEditing();
  });

  it('calculates a line', async () => {
    await typeNoteText('lunch 1,200 × 3');
    expect(getResultTexts()).toEqual(['3,600']);
  });

  it('keeps a note across a restart', async () => {
    await typeNoteText('Trip\nfuel 40 × 2');
    await pressButton('Back');
    await restartApp(services);
    expect(getNoteCard('Trip')).toHaveTextContent(/80/);
  });

  it('leaves no banner space after the failed request', () => {
    expect(services.ads.getState().requests).toHaveLength(1);
    expect(queryBanner()).toBeNull();
    expect(screen.queryByText('Ad', { includeHiddenElements: true })).toBeNull();
  });

  it('shows no dialog or error message', () => {
    expect(screen.queryByRole('button', { name: /^(OK|Close|Cancel)$/ })).toBeNull();
    expect(screen.queryByText(/Couldn’t|Can’t/)).toBeNull();
  });
});
