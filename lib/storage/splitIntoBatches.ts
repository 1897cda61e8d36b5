/**
 * Rows per storage call. `multiGet` takes time quadratic in its key count, and iOS rewrites its
 * manifest of all short values on each write call, so neither one call nor one call per row scales.
 */
const BATCH_SIZE = 250;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
