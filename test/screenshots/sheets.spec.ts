import { test } from '@/test/support/browserTest';

async function openBreakdown(page, t) {
  await page.getByRole('button', { name: t('editor.footer.total') }).tap();
}

test('guide', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/note/sample-note-0?samples');
  await page.getByRole('button', { name: t('editor.header.guide') }).tap();
  await captureScreen('guide-basics');
  for (const topic of ['tax', 'totals', 'names', 'units', 'time', 'exampleNotes']) {
    await page.getByRole('radio', { name: t(`guide.topics.${topic}`) }).tap();
    await captureScreen(`guide-${topic}`);
  }
});

test('breakdown', async ({ page, openApp, captureScreen, t }) => {
  await openApp('/note/sample-note-1?samples');
  await openBreakdown(page, t);
  await page.getByRole('button', { name: t('breakdown.morePeople') }).click({ clickCount: 4 });
  await page.getByRole('radio').nth(2).tap();
  await captureScreen('breakdown');

  await openApp('/note/sample-note-3');
  await openBreakdown(page, t);
  await captureScreen('breakdown-quantity');

  await openApp('/note/sample-note-4');
  await openBreakdown(page, t);
  await captureScreen('breakdown-long-tail');
});

for (const [name, body] of Object.entries({ zero: '0', large: '10^27 + 3\n-1' })) {
  test(`breakdown of a ${name} total`, async ({ page, openApp, captureScreen, t }) => {
    await openApp('/note/sample-note-0?samples');
    await page.getByRole('textbox').fill(body);
    await openBreakdown(page, t);
    await captureScreen(`breakdown-${name}`);
  });
}
