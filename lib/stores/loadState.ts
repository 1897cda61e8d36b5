export type LoadStatus = 'loading' | 'ready' | 'failed';

/** `loadError` is the cause while `status` is 'failed'. */
export type LoadState = { status: LoadStatus; loadError: unknown };

export const INITIAL_LOAD_STATE: LoadState = { status: 'loading', loadError: null };

/**
 * Returns an action that runs `load` and publishes its status. The action never rejects, and runs
 * `load` again only after a failure.
 */
export function createLoadAction(
  setState: (state: LoadState) => void,
  load: () => Promise<void>,
): () => Promise<void> {
  let loadPromise: Promise<void> | null = null;

  async function runLoad(): Promise<void> {
    setState(INITIAL_LOAD_STATE);
    try {
      await load();
      setState({ status: 'ready', loadError: null });
    } catch (loadError) {
      loadPromise = null;
      setState({ status: 'failed', loadError });
    }
  }

  return () => (loadPromise ??= runLoad());
}
