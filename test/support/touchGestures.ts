const STEP_COUNT = 6;
const HOLD_DURATION_MS = 150;

/** Drags a finger `distance` px from the centre of `locator`. Playwright itself can only tap. */
export async function dragHorizontally(locator, distance, beforeRelease = async () => {}) {
  const box = await locator.boundingBox();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const session = await locator.page().context().newCDPSession(locator.page());
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await dispatchTouch('touchStart', [{ x, y }]);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await dispatchTouch('touchMove', [{ x: x + (distance * step) / STEP_COUNT, y }]);
  }
  // A finger lifted in motion starts a fling, and Chromium spends the next tap on stopping it.
  await locator.page().waitForTimeout(HOLD_DURATION_MS);
  await beforeRelease();
  await dispatchTouch('touchEnd', []);
}
