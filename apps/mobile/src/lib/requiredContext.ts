import { type Context, createContext, use } from 'react';

/** A context with no default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} is used outside its provider.`);
    return value;
  }

  return [context, useValue];
}
