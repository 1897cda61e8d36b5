import { expect, test } from '@/test/support/browserTest';
import { dragHorizontally } from '@/test/support/touchGestures';

function getCard(page) {
  return page.getByRole('button', { name: /^Lake weekend/ });
}

test.beforeEach(({ openApp }) => openApp('/?samples'));

test('a swipe to the left deletes a note after confirmation', async ({ page }) => {
  await dragHorizontally(getCard(page), -125);
  await page.getByRole('button', { name: 'Delete' }).tap();

  await expect(page.getByText('Note deleted')).toBeVisible();
  await expect(getCard(page)).toHaveCount(0);
});

test('a swipe to the right pins a note at the top of the visible list', async ({ page }) => {
  await dragHorizontally(getCard(page), 125);

  await expect(page.getByRole('heading', { name: 'Pinned' })).toBeInViewport();
});

test('a long press duplicates a note without opening it', async ({ page }) => {
  await getCard(page).click({ delay: 900 });

  await expect(getCard(page)).toHaveCount(2);
});

test('the search field keeps its focus when a query scrolls the list', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await page.getByText('Pound cake').scrollIntoViewIfNeeded();

  await page.getByRole('searchbox').pressSequentially('a');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
