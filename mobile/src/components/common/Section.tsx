import type { ReactNode } from 'react';
import { Heading } from './Heading';
import { Column } from './Layout';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}
