import type { ReactNode } from 'react';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { Column, Row } from './Layout';

interface LabelledValueProps {
  value: ReactNode;
  /** The label. */
  children: ReactNode;
}

/** Fills a row with a label and its value, which moves below the label with large text. */
export function LabelledValue({ value, children }: LabelledValueProps): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <Row isFlexible>
      <Column isFlexible>
        {children}
        {isStacked && value}
      </Column>
      {!isStacked && value}
    </Row>
  );
}
