/** Rejects with the second error when `operation` fails twice. */
export async function retryOnce(operation: () => Promise<void>): Promise<void> {
  try {
    await operation();
  } catch {
    await operation();
  }
}
