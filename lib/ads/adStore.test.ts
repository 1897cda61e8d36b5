import { createFakeAdService } from '@/dev/fakeAdService';

import { createAdStore } from './adStore';

function setUpStore(fakeState = {}, canShowAds = () => true) {
  const ads = createFakeAdService(fakeState);
  return { ads, requestBanner: createAdStore(ads, canShowAds).getState().requestBanner };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['authorized', true],
  ['denied', false],
  ['restricted', false],
])('with tracking %s, sends personalised = %s without a prompt', async (tracking, expected) => {
  const { ads, requestBanner } = setUpStore({ tracking });
  await requestBanner();
  expect(ads.getState()).toMatchObject({ requests: [[expected]], promptCount: 0 });
});

it('applies the answer to the tracking prompt to the first request', async () => {
  const { ads, requestBanner } = setUpStore({ promptAnswer: 'authorized' });
  await requestBanner();
  expect(ads.getState()).toMatchObject({ requests: [[true]], promptCount: 1 });
});

it('does not repeat a prompt that the system dismissed without an answer', async () => {
  const { ads, requestBanner } = setUpStore({ promptAnswer: 'notDetermined' });
  await requestBanner();
  jest.advanceTimersByTime(60_000);
  await requestBanner();
  expect(ads.getState()).toMatchObject({ requests: [[false], [false]], promptCount: 1 });
});

it('stops personalising once the user withdraws consent', async () => {
  const { ads, requestBanner } = setUpStore({ tracking: 'authorized' });
  await requestBanner();
  ads.setState({ tracking: 'denied' });
  jest.advanceTimersByTime(60_000);
  await requestBanner();
  expect(ads.getState().requests).toEqual([[true], [false]]);
});

it('does not personalise when the tracking status cannot be read', async () => {
  const { ads, requestBanner } = setUpStore({ tracking: 'authorized' });
  jest.spyOn(ads, 'getTrackingStatus').mockRejectedValue(new Error('Simulated failure.'));
  await requestBanner();
  expect(ads.getState().requests).toEqual([[false]]);
});

it.each([
  [59_999, 1],
  [60_000, 2],
])('after a second call %i ms later, has sent %i requests', async (delayMs, expectedCount) => {
  const { ads, requestBanner } = setUpStore({ banner: 'hang' });
  await requestBanner();
  jest.advanceTimersByTime(delayMs);
  await requestBanner();
  expect(ads.getState().requests).toHaveLength(expectedCount);
});

it('sends one request for concurrent calls', async () => {
  const { ads, requestBanner } = setUpStore();
  await Promise.all([requestBanner(), requestBanner()]);
  expect(ads.getState().requests).toHaveLength(1);
});

it('neither prompts nor requests when a purchase is confirmed during the call', async () => {
  const canShowAds = jest.fn(() => true);
  const { ads, requestBanner } = setUpStore({}, canShowAds);
  const request = requestBanner();
  canShowAds.mockReturnValue(false);
  await request;
  expect(ads.getState()).toMatchObject({ requests: [], promptCount: 0 });
});
