/** Lets touches and drawing run between two steps of long work on the JS thread. */
export function yieldToScreen(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
