import {
  buildContactUrl,
  type Organiser,
  PUBLIC_PAGES,
  type PublicPageName,
} from '@goodspoke/core';
import { useState } from 'react';
import { useServices } from './useServices';

/** What to show when no installed app opens a link. */
export interface LinkFallback {
  title: string;
  message: string;
  address: string;
}

interface AboutLinks {
  openPage: (pageName: PublicPageName) => void;
  contactOrganiser: (organiser: Organiser) => void;
  fallback: LinkFallback | null;
  clearFallback: () => void;
}

export function useAboutLinks(): AboutLinks {
  const { linkOpener, apiBaseUrl } = useServices().platform;
  const [fallback, setFallback] = useState<LinkFallback | null>(null);
  return {
    openPage: (pageName) => {
      const { path, title } = PUBLIC_PAGES[pageName];
      const address = apiBaseUrl + path;
      linkOpener.openUrl(address).catch(() =>
        setFallback({
          title,
          message: 'We couldn’t open a browser. You can read this page at:',
          address,
        }),
      );
    },
    contactOrganiser: (organiser) => {
      linkOpener.openUrl(buildContactUrl(organiser)).catch(() =>
        setFallback({
          title: 'Contact the organiser',
          message: `We couldn’t open a mail app. You can write to ${organiser.name} at:`,
          address: organiser.address,
        }),
      );
    },
    fallback,
    clearFallback: () => setFallback(null),
  };
}
