import type { ComponentProps, ReactElement } from 'react';
import { AppText } from './AppText';

/** Secondary text: a label, a hint or a subtitle. */
export function Caption(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
