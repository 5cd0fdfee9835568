import { use, type Context } from 'react';

/** Returns the value of `context`, and throws if the component is outside its provider. */
export function useRequiredContext<T>(
  context: Context<T | null>,
  contextName: string,
): T {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider above this component`);
  }
  return value;
}
