import { z } from 'zod';

/** Who runs this deployment, from `MAIL_FROM`. */
export const organiserSchema = z.object({ name: z.string(), address: z.string() });
export type Organiser = z.infer<typeof organiserSchema>;

export function buildContactUrl({ address }: Organiser): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

export const PUBLIC_PAGES = {
  home: { path: '/', title: 'About Goodspoke' },
  privacy: { path: '/privacy', title: 'Privacy notice' },
  rules: { path: '/rules', title: 'Prize draw rules' },
  deleteAccount: { path: '/delete-account', title: 'Delete your account' },
} as const;
export type PublicPageName = keyof typeof PUBLIC_PAGES;
