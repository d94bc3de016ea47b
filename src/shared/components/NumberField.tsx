import type { ComponentProps, ReactElement } from 'react';
import { TextField } from './TextField';

export function NumberField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}
