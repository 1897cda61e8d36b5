import { startAdServer } from '@/test/support/adServer';

import { createEndpointAdService } from './endpointAdService';

jest.mock('./systemTracking', () => ({}));

it('throws for an endpoint that is not an absolute URL', () => {
  expect(() => createEndpointAdService('ads.example.com/banner')).toThrow(
    'EXPO_PUBLIC_AD_ENDPOINT must be an absolute URL; received "ads.example.com/banner".',
  );
});

it('reports a failed load when the endpoint has no ad', async () => {
  const server = await startAdServer();
  server.response = { status: 204, body: '' };
  const ads = createEndpointAdService(server.endpoint);
  ads.showBanner(false);
  const loadResult = await new Promise((resolve) => ads.onLoadResult(resolve));
  server.stop();
  expect(loadResult).toEqual({ ok: false });
});
