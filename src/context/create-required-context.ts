import { createContext, use } from 'react';

/** Returns a context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} was read outside its provider`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
