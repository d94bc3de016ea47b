import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';
import type { Formatter } from './formatter';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'FormatterContext');
}
