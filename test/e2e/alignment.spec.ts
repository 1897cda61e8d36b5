import { expect, test } from '@/test/support/editorBrowserTest';

const LABELS = [
  'milk',
  '駅前のパン屋で明日の朝ごはん用に買った食パンとジャム',
  'Sourdough from the little bakery beside the station entrance',
  'コーヒー豆 Ethiopia Yirgacheffe medium roast 中挽き',
];
const BODY = Array.from(
  { length: 200 },
  (_, index) => `${LABELS[index % LABELS.length]} ${100 + index * 7} × 2`,
).join('\n');

/** For each line, the vertical distance from the centre of its last character to its result's. */
function measureResultOffsets() {
  const visibleText = document.querySelector('[data-testid="visible-text"]');
  const lastCharacters = [...visibleText.querySelectorAll('span')].filter(
    (span) => span.textContent === '2',
  );
  const getCentre = (element) => {
    const { top, height } = element.getBoundingClientRect();
    return top + height / 2;
  };
  return [...document.querySelectorAll('[data-testid="line-result"]')].map((result, index) =>
    Math.abs(getCentre(result) - getCentre(lastCharacters[index])),
  );
}

for (const width of [320, 390]) {
  test(`keeps each of 200 results within 1 px of its line at ${width} px`, async ({
    page,
    editor,
  }) => {
    await page.setViewportSize({ width, height: 700 });
    await editor.openNewNote(BODY);
    await expect(editor.results).toHaveCount(200);

    const wrappedRow = await page.getByTestId('line-row').nth(1).boundingBox();
    expect(wrappedRow.height).toBeGreaterThanOrEqual(64);
    expect(Math.max(...(await page.evaluate(measureResultOffsets)))).toBeLessThanOrEqual(1);
  });
}

test('keeps a 200-line note intact after a reload', async ({ page, editor }) => {
  await editor.openNewNote(BODY);
  await editor.waitUntilStored('Sourdough');
  await page.reload();
  await expect(editor.input).toHaveValue(BODY);
  await expect(editor.results).toHaveCount(200);
});
