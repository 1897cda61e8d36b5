import { ZodError } from 'zod';

import sampleCreative from '@/dev/sampleCreative.json';
import { startAdServer } from '@/test/support/adServer';

import { fetchCreative } from './fetchCreative';

let server;

beforeEach(async () => {
  server = await startAdServer();
});

afterEach(() => {
  jest.useRealTimers();
  server.stop();
});

it('returns the creative of a valid response', async () => {
  await expect(fetchCreative(server.endpoint, false)).resolves.toEqual(sampleCreative);
});

it('appends the personalised flag to the query string of the endpoint', async () => {
  await fetchCreative(`${server.endpoint}?slot=editor`, true);
  expect(server.requests[0].url).toBe('/banner?slot=editor&personalised=true');
});

// Node's fetch has no cookie jar, so only the option shows what a phone would send.
it('tells fetch to omit cookies', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');
  await fetchCreative(server.endpoint, false);
  expect(fetchSpy.mock.lastCall[1].credentials).toBe('omit');
});

it.each([
  ['an http link', { link: 'http://example.com/' }],
  ['a link with an app scheme', { link: 'kazunote://settings' }],
  ['a script link', { link: 'javascript:void(0)' }],
  ['a link without a host', { link: 'https://' }],
  ['a remote image', { image: 'https://example.com/banner.png' }],
  ['an SVG image', { image: 'data:image/svg+xml;base64,AAAA' }],
  ['an oversized image', { image: `data:image/png;base64,${'A'.repeat(300_000)}` }],
  ['blank alternative text', { altText: ' ' }],
  ['a width of zero', { width: 0 }],
  ['no height', { height: undefined }],
])('rejects a creative with %s', async (_description, fields) => {
  server.response.body = JSON.stringify({ ...sampleCreative, ...fields });
  await expect(fetchCreative(server.endpoint, false)).rejects.toThrow(ZodError);
});

it('rejects an error status', async () => {
  server.response.status = 503;
  await expect(fetchCreative(server.endpoint, false)).rejects.toThrow('HTTP status 503');
});

it('rejects a body that is not JSON', async () => {
  server.response.body = '<html>Wi-Fi sign-in</html>';
  await expect(fetchCreative(server.endpoint, false)).rejects.toThrow('JSON');
});

it('aborts a request that has no response after 8 s', async () => {
  jest.useFakeTimers();
  server.response = null;
  const creative = fetchCreative(server.endpoint, false);
  jest.advanceTimersByTime(8_000);
  await expect(creative).rejects.toMatchObject({ name: 'AbortError' });
});
