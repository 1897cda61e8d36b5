import { DEFAULT_CALCULATION_SETTINGS } from '@/lib/engine';

import { evaluateInSlices } from './evaluateInSlices';

const BODY = Array(100).fill('2').join('\n');

beforeEach(() => {
  let clockMs = 0;
  // Each step of 25 lines appears to use up its slice.
  jest.spyOn(performance, 'now').mockImplementation(() => (clockMs += 100));
});

afterEach(() => jest.restoreAllMocks());

it('evaluates every line across slices', async () => {
  const result = await evaluateInSlices(BODY, DEFAULT_CALCULATION_SETTINGS);

  expect(result.total).toMatchObject({ value: '200' });
});

it('reports progress that increases and stays below 1', async () => {
  const onProgress = jest.fn();
  await evaluateInSlices(BODY, DEFAULT_CALCULATION_SETTINGS, { onProgress });

  const fractions = onProgress.mock.calls.flat();
  expect(fractions.at(-1)).toBeGreaterThan(fractions[0]);
  expect(fractions.at(-1)).toBeLessThan(1);
});

it('resolves to null when it is aborted between slices', async () => {
  const controller = new AbortController();
  const result = evaluateInSlices(BODY, DEFAULT_CALCULATION_SETTINGS, {
    signal: controller.signal,
  });
  controller.abort();

  expect(await result).toBeNull();
});
