import { runInThisContext } from 'node:vm';

import { act } from '@testing-library/react-native';

import { createEndpointAdService } from '@/lib/ads/endpointAdService';
import { openNoteAndEndEditing, queryBanner } from '@/test/support/adActions';
import { startAdServer } from '@/test/support/adServer';
import { changeAppState } from '@/test/support/appState';
import { renderEditor } from '@/test/support/editorDriver';
import { advanceTime, renderApp } from '@/test/support/renderApp';

jest.mock('expo-tracking-transparency', () => ({
  getAdvertisingId: () => null,
  getTrackingPermissionsAsync: async () => ({ status: 'denied' }),
}));

async function triggerNextRequest() {
  await advanceTime(60_000);
  await changeAppState('active');
}

describe('10. Ad privacy', () => {
  it('passes the ad service nothing but the personalised flag', async () => {
    const { ads } = await renderEditor('secret 123');
    await triggerNextRequest();
    expect(ads.getState().requests).toEqual([[false], [false]]);
  });

  describe('with the production adapter', () => {
    let server;
    let ads;

    /** Runs `action` and waits for the result of the banner request that it starts. */
    async function waitForLoadResult(action) {
      const loadResult = new Promise((resolve) => ads.onLoadResult(resolve));
      await action();
      await act(() => loadResult);
    }

    beforeEach(async () => {
      // The preset's fetch has no native side, so the adapter uses Node's.
      global.fetch = runInThisContext('fetch');
      server = await startAdServer();
      ads = createEndpointAdService(server.endpoint);
    });

    afterEach(() => server.stop());

    it('sends no note text or identifier in any part of a request', async () => {
      await waitForLoadResult(() => renderEditor('secret 123', { ads }));
      await waitForLoadResult(triggerNextRequest);

      const expectedRequest = {
        method: 'GET',
        url: '/banner?personalised=false',
        body: '',
        headers: {
          accept: 'application/json',
          // Node's fetch adds the remaining headers to every request.
          host: new URL(server.endpoint).host,
          connection: 'keep-alive',
          'accept-encoding': 'gzip, deflate',
          'accept-language': '*',
          'sec-fetch-mode': 'cors',
          'user-agent': 'node',
        },
      };
      expect(server.requests).toEqual([expectedRequest, expectedRequest]);
    });

    it('shows the creative that the endpoint returns', async () => {
      await renderApp({ ads });
      await waitForLoadResult(openNoteAndEndEditing);
      expect(queryBanner()).toHaveAccessibleName(/Example Coffee/);
    });
  });
});
