/** Resolves in a later task, so that touches and frames are processed between chunks of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0))
}
