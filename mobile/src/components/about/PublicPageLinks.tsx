import type { ReactNode } from 'react';

export function PublicPageLinks(): ReactNode {
  return null;
}
