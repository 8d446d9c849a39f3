import type { ReactNode } from 'react';
import { Heading } from '../common/Heading';
import { Column } from '../common/Layout';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}
