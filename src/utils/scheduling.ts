/** Resolves in a later task, so that long work lets the UI render and handle input. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
