import type { ComponentProps, ReactNode } from 'react';
import { AppText } from './AppText';

/** A section or card heading. The screen's title is the only level-1 heading. */
export function Heading(textProps: ComponentProps<typeof AppText>): ReactNode {
  return <AppText role="heading" aria-level={2} variant="bodyStrong" {...textProps} />;
}
