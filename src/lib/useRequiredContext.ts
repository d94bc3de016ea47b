import { useContext, type Context } from 'react';

/** Returns the value of `context`; throws when no provider is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider`);
  return value;
}
