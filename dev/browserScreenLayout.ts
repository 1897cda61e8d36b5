const COVERED_SCREEN_RULE = `
  [style*="display: none"]:is([aria-hidden="true"], :has(> [aria-hidden="true"])) {
    display: flex !important;
    visibility: hidden;
  }`;

/**
 * A covered screen keeps its layout on a phone. In a browser the router sets `display: none`, so
 * FlashList measures every row as 0 px high and renders all of them.
 */
export function preserveCoveredScreenLayout(): void {
  const style = document.createElement('style');
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
