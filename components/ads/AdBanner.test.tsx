import { fireEvent, screen, within } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { Image } from 'react-native';

import { createFakeAdService } from '@/dev/fakeAdService';
import { openNoteAndEndEditing, queryBanner } from '@/test/support/adActions';
import { changeAppState } from '@/test/support/appState';
import { advanceTime, pressButton, renderApp } from '@/test/support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

it('labels the banner as an ad', async () => {
  await renderApp();
  await openNoteAndEndEditing();
  expect(queryBanner()).toHaveAccessibleName(
    'Ad: Example Coffee. Fresh beans, roasted and delivered.',
  );
  expect(screen.getByText('Ad', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('opens the link in the in-app browser', async () => {
  await renderApp();
  await openNoteAndEndEditing();
  fireEvent.press(queryBanner());
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/coffee');
});

it('reports a link that fails to open', async () => {
  openBrowserAsync.mockRejectedValueOnce(new Error('No matching browser activity found'));
  await renderApp();
  await openNoteAndEndEditing();
  fireEvent.press(queryBanner());
  expect(await screen.findByText(/Couldn’t open the link/)).toBeOnTheScreen();
});

it('hides while the user edits the note', async () => {
  await renderApp();
  await openNoteAndEndEditing();
  fireEvent(screen.getByLabelText('Note text'), 'focus');
  await advanceTime();
  expect(queryBanner()).toBeNull();
});

it.each(['failed', 'hang'])('renders nothing when the request outcome is %s', async (banner) => {
  await renderApp({ ads: createFakeAdService({ banner }) });
  await openNoteAndEndEditing();
  expect(queryBanner()).toBeNull();
});

it('collapses when the image cannot be decoded', async () => {
  await renderApp();
  await openNoteAndEndEditing();
  fireEvent(within(queryBanner()).UNSAFE_getByType(Image), 'error');
  expect(queryBanner()).toBeNull();
});

describe('after a failed request', () => {
  beforeEach(async () => {
    const { ads } = await renderApp({ ads: createFakeAdService({ banner: 'failed' }) });
    await openNoteAndEndEditing();
    ads.setState({ banner: 'loaded' });
  });

  it('does not retry while the screen stays open', async () => {
    await advanceTime(120_000);
    expect(queryBanner()).toBeNull();
  });

  it('does not retry when an editor opens within 60 s', async () => {
    await pressButton('Back');
    await openNoteAndEndEditing();
    expect(queryBanner()).toBeNull();
  });

  it('retries when an editor opens after 60 s', async () => {
    await pressButton('Back');
    await advanceTime(60_000);
    await openNoteAndEndEditing();
    expect(queryBanner()).toBeOnTheScreen();
  });

  it('retries when the app returns to the editor after 60 s', async () => {
    await advanceTime(60_000);
    await changeAppState('active');
    expect(queryBanner()).toBeOnTheScreen();
  });
});
