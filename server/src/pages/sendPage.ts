import { buildContactUrl, type Organiser, PUBLIC_PAGES } from '@goodspoke/core';
import type { Response } from 'express';
import { renderDocument, renderTemplate } from '../templates';

interface PageContext extends Record<string, unknown> {
  title: string;
}

/** Responds with `server/templates/pages/<templateName>.hbs` inside the shared layout. */
export function sendPage(
  response: Response,
  organiser: Organiser,
  templateName: string,
  pageContext: PageContext,
): void {
  const context = {
    ...pageContext,
    organiser,
    contactUrl: buildContactUrl(organiser),
    pages: PUBLIC_PAGES,
  };
  const contentHtml = renderTemplate(`pages/${templateName}`, context);
  response.send(renderDocument('pages/layout', { ...context, contentHtml }));
}
