import type { ReactNode } from 'react';

export function AboutCard(): ReactNode {
  return null;
}
